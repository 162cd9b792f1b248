<resources>
    <color name="accent">#fb923c</color>
    <color name="page">#0b1120</color>
</resources>
