<resources>
    <string name="app_name">ZoneAhead</string>
</resources>
