<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="brand">#62C268</color>
    <color name="accent">#23752B</color>
</resources>
