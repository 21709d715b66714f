<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-13">
        <path android:pathData="M26,76V44a22,22 0,0 1,44 0v32" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="8" />
        <path android:fillColor="#FFFFFF" android:pathData="M41,48a7,7 0,1 0,14 0a7,7 0,1 0,-14 0zM38,80v-9a10,10 0,0 1,20 0v9z" />
    </group>
</vector>
