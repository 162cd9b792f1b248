<resources>
    <string name="app_name">Chamae</string>
</resources>
