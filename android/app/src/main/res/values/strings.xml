<resources>
    <string name="app_name">Bitbell</string>
</resources>
