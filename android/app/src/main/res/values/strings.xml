<resources>
    <string name="app_name">Foja</string>
</resources>
