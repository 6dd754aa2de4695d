<resources>
    <string name="app_name">Paperwick</string>
</resources>
