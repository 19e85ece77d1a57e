<!-- assets/brand/anchor.svg, centred in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="15" android:translateY="15">
        <path
            android:pathData="M12,6 v16 M19,13 l2,-1 a9,9 0 0,1 -18,0 l2,1 M9,11 h6 M10,4 a2,2 0 0,1 4,0 a2,2 0 0,1 -4,0 z"
            android:strokeColor="#F7D358"
            android:strokeWidth="2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
