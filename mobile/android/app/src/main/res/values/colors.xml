<resources>
    <color name="brand">#067A76</color>
    <color name="launcher_background">#067A76</color>
    <color name="window_background">#F8F9FB</color>
</resources>
