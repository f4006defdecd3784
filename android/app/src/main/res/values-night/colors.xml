<!-- Written from src/constants/palette.ts by `npm run icons`. -->
<resources>
    <color name="ground">#11121C</color>
    <color name="accent">#A3A6FF</color>
</resources>
