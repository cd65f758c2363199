<!-- Drawn by app/scripts/drawIcons.mjs -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="100" android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="1.2" android:scaleY="1.2">
    <path android:pathData="M35.5 62.4A25 25 0 1 1 64.5 62.4"
      android:strokeColor="#FFFFFF" android:strokeWidth="8"
      android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M50 83V37M39.5 47L50 35.5L60.5 47"
      android:strokeColor="#FFFFFF" android:strokeWidth="8"
      android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
