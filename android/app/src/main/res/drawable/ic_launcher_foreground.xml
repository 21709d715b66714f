<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="23">
        <path android:pathData="M26,76V44a22,22 0,0 1,44 0v32" android:strokeColor="#06210A" android:strokeLineCap="round" android:strokeWidth="8" />
        <path android:fillColor="#06210A" android:pathData="M41,48a7,7 0,1 0,14 0a7,7 0,1 0,-14 0zM38,80v-9a10,10 0,0 1,20 0v9z" />
    </group>
</vector>
