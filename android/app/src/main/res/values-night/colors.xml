<resources>
    <color name="bootsplash_background">#0B3A42</color>
    <color name="primary">#4CCBDD</color>
    <color name="window_background">#121212</color>
</resources>
