<resources>
    <string name="app_name">Spellslip</string>
</resources>
