<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/brand/logo.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="0.64"
        android:scaleY="0.64">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M23 22H73A7 7 0 0 1 80 29V38A6 6 0 0 0 80 50V59A7 7 0 0 1 73 66H46L32.5 77.3A1.5 1.5 0 0 1 30 76.1V66H23A7 7 0 0 1 16 59V50A6 6 0 0 0 16 38V29A7 7 0 0 1 23 22ZM32 44A5 5 0 0 1 42 44A5 5 0 0 1 32 44ZM49 33.84A16.5 16.5 0 0 1 49 54.16A2.5 2.5 0 0 1 45.06 51.08A11.5 11.5 0 0 0 45.06 36.92A2.5 2.5 0 0 1 49 33.84ZM59.32 29.43A27.5 27.5 0 0 1 59.32 58.57A2.5 2.5 0 0 1 55.08 55.92A22.5 22.5 0 0 0 55.08 32.08A2.5 2.5 0 0 1 59.32 29.43Z" />
    </group>
</vector>
