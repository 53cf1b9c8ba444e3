<resources>
    <string name="app_name">LayarBawean</string>
</resources>
