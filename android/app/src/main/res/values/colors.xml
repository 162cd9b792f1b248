<resources>
    <color name="brand">#c2410c</color>
    <color name="accent">@color/brand</color>
    <color name="page">#f8fafc</color>
    <color name="bootsplash_background">@color/brand</color>
</resources>
