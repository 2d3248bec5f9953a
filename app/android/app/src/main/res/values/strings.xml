<resources>
    <string name="app_name">Fôlego</string>
</resources>
