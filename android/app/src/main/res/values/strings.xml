<resources>
    <string name="app_name">Quayside</string>
</resources>
