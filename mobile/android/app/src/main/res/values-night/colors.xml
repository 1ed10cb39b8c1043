<resources>
    <color name="brand">#2DD4CF</color>
    <color name="window_background">#071316</color>
</resources>
