<resources>
    <color name="accent">#4F46E5</color>
    <color name="surface">#FFFFFF</color>
</resources>
