<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#FFFFFF" android:pathData="M19 14h26a2 2 0 0 1 2 2v3a2 2 0 0 1 -2 2h-26a2 2 0 0 1 -2 -2v-3a2 2 0 0 1 2 -2zM14 43h36a2 2 0 0 1 2 2v3a2 2 0 0 1 -2 2h-36a2 2 0 0 1 -2 -2v-3a2 2 0 0 1 2 -2zM28 20h8l5 24H23zM31.3 23l-0.2 5h1.8l-0.2 -5zM31 31.5l-0.3 8h2.6l-0.3 -8z" />
    </group>
</vector>
