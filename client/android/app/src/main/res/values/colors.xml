<resources>
    <color name="background">#000000</color>
    <color name="accent">#3B82F6</color>
</resources>
