<resources>
    <color name="accent">#8e93ff</color>
    <color name="bootsplash_background">#06071f</color>
</resources>
