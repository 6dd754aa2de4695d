<resources>
    <color name="background">#07080A</color>
    <color name="accent">#E2B43F</color>
</resources>
