<resources>
    <string name="app_name" translatable="false">Foja</string>
    <string name="logo_path" translatable="false">M16 4h32a6 6 0 0 1 6 6v26a24 24 0 0 1 -24 24H16a6 6 0 0 1 -6 -6V10a6 6 0 0 1 6 -6zM23 15a3 3 0 0 0 -3 3v29a3 3 0 0 0 6 0V34h10a3 3 0 0 0 0 -6H26v-7h17a3 3 0 0 0 0 -6z</string>
</resources>
