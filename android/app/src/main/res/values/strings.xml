<resources>
    <string name="app_name">Gongdao</string>
</resources>
