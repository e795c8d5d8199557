<resources>
    <color name="accent">#0B72C4</color>
    <color name="bootsplash_background">#000000</color>
</resources>
