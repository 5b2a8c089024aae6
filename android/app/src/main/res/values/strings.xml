<resources>
    <string name="app_name">Holub</string>
</resources>
