<resources>
    <color name="brand">#22397A</color>
    <color name="header">#22397A</color>
    <color name="accent">#22397A</color>
    <color name="background">#F3F5F9</color>
</resources>
