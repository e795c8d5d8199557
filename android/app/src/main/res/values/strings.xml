<resources>
    <string name="app_name">Derkenar</string>
</resources>
