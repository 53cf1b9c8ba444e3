<resources>
    <string name="app_name">Layar Bawean</string>
</resources>
