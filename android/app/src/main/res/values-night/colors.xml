<resources>
    <color name="header">#1A2A5C</color>
    <color name="accent">#AFC1FA</color>
    <color name="background">#0E1320</color>
</resources>
