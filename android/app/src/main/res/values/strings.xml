<resources>
    <string name="app_name">StageBrief</string>
</resources>
