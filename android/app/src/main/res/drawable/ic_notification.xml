<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="-4.8"
        android:translateY="-4.8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M30,9 a8.5,8.5 0 0 0 -8.5,8.5 c0,5.5 8.5,12 8.5,12 s8.5,-6.5 8.5,-12 A8.5,8.5 0 0 0 30,9 z M26.8,17.5 a3.2,3.2 0 1 0 6.4,0 a3.2,3.2 0 1 0 -6.4,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M9,36 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0 z M17.15,36 a1.4,1.4 0 1 0 2.8,0 a1.4,1.4 0 1 0 -2.8,0 z M22.64,36.03 a1.4,1.4 0 1 0 2.8,0 a1.4,1.4 0 1 0 -2.8,0 z M27.8,36.18 a1.4,1.4 0 1 0 2.8,0 a1.4,1.4 0 1 0 -2.8,0 z M29.71,31.39 a1.4,1.4 0 1 0 2.8,0 a1.4,1.4 0 1 0 -2.8,0 z" />
    </group>
</vector>
