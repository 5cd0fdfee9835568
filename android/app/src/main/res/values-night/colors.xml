<resources>
    <color name="background">#0B1018</color>
    <color name="primary">#8AD3E6</color>
</resources>
