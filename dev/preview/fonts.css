@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
