<!-- The same values as app/src/theme.ts. -->
<resources>
    <color name="page">#1A1A1A</color>
    <color name="card">#2A2A2A</color>
    <color name="accent">#81B0FF</color>
</resources>
