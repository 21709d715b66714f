<resources>
    <string name="app_name">Anteroom</string>
</resources>
