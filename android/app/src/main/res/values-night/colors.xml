<resources>
    <color name="accent">@color/brand</color>
</resources>
