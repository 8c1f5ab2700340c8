@font-face {
  font-family: Onest-Regular;
  src: url('/fonts/Onest-Regular.ttf');
}
@font-face {
  font-family: Onest-Medium;
  src: url('/fonts/Onest-Medium.ttf');
}
@font-face {
  font-family: Onest-SemiBold;
  src: url('/fonts/Onest-SemiBold.ttf');
}
@font-face {
  font-family: Onest-Bold;
  src: url('/fonts/Onest-Bold.ttf');
}
