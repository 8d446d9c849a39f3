<resources>
    <string name="app_name">Goodspoke</string>
</resources>
