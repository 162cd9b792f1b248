<resources>
    <string name="app_name">Chamaê</string>
</resources>
