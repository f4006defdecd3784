<resources>
    <string name="app_name">Citelamp</string>
</resources>
