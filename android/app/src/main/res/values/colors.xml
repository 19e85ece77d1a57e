<resources>
    <color name="bootsplash_background">#0F4C5C</color>
    <!-- From src/theme/tokens.json. -->
    <color name="background">#FAF7F1</color>
    <color name="primary">#0F4C5C</color>
</resources>
