<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="45"
    android:startColor="@color/welcome_start"
    android:endColor="@color/welcome_end" />
</shape>
