<!-- Written from src/constants/palette.ts by `npm run icons`. -->
<resources>
    <color name="ground">#F5F6FB</color>
    <color name="accent">#5250E2</color>
</resources>
