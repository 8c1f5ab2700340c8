<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="98"
  android:viewportHeight="98">
  <group android:translateX="4" android:translateY="17">
    <path
      android:pathData="M4,59 V23 L24,4 L45,23 L66,4 L86,23 V59 Z M35,59 V47 A10,10 0 0,1 55,47 V59"
      android:strokeColor="#FFFFFF"
      android:strokeLineJoin="round"
      android:strokeWidth="8" />
  </group>
</vector>
