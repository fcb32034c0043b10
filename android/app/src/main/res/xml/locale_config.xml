<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="es-MX" />
    <locale android:name="en" />
</locale-config>
