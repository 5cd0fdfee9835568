<resources>
    <string name="app_name">Ringleaf</string>
</resources>
