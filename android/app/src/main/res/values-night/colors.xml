<resources>
    <!-- From src/theme/tokens.json. -->
    <color name="background">#0D171E</color>
    <color name="primary">#82CFDB</color>
</resources>
