<resources>
    <string name="open_app">Open Daykeel</string>
</resources>
