<resources>
    <color name="navy">#002682</color>
    <color name="accent">#002682</color>
</resources>
