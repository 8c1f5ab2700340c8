<resources>
    <string name="app_name">Twinporch</string>
</resources>
