<resources>
    <color name="background">#EEF2F7</color>
    <color name="primary">#115E78</color>
    <color name="ic_launcher_background">#0B1018</color>
</resources>
