<resources>
    <color name="accent">#1DA1F2</color>
</resources>
