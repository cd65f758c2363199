<resources>
    <color name="accent">#B3C3FF</color>
</resources>
