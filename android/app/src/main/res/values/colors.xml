<resources>
    <color name="background">#FAF7F0</color>
    <color name="primary">#17697A</color>
    <color name="primary_dark">#0B3C49</color>
</resources>
