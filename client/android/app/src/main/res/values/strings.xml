<resources>
    <string name="app_name">Cuedial</string>
</resources>
