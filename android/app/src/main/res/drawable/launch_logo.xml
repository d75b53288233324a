<?xml version="1.0" encoding="utf-8"?>
<!-- The bell at 96 dp, on the 288 dp canvas of the Android 12 splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillColor="@color/foreground"
            android:pathData="M7,0h2v2h2v1h1v1h1v6h1v1h1v2h-14v-2h1v-1h1v-6h1v-1h1v-1h2zM2,1h1v1h-1zM13,1h1v1h-1zM1,2h1v1h-1zM14,2h1v1h-1zM0,3h1v2h-1zM15,3h1v2h-1zM5,5v1h1v-1zM6,6v1h1v-1zM7,7v1h-1v1h-1v1h1v-1h1v-1h1v-1zM8,9v1h3v-1zM6,14h4v1h-1v1h-2v-1h-1z" />
    </group>
</vector>
