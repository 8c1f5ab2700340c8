<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="196"
  android:viewportHeight="196">
  <group android:translateX="53" android:translateY="64">
    <path
      android:pathData="M4,59 V23 L24,4 L45,23 L66,4 L86,23 V59 Z M35,59 V47 A10,10 0 0,1 55,47 V59"
      android:strokeColor="#FFFFFF"
      android:strokeLineJoin="round"
      android:strokeWidth="6.5" />
  </group>
</vector>
