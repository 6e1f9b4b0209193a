<resources>
    <string name="app_name">工道</string>
</resources>
