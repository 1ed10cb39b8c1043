<resources>
    <string name="app_name">Tidelane</string>
</resources>
