@font-face {
  font-family: DMSans-Regular;
  src: url('../src/Assets/Fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../src/Assets/Fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: PlayfairDisplay-Bold;
  src: url('../src/Assets/Fonts/PlayfairDisplay-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #dbe4e5;
}

/* The transform keeps modals, which have a fixed position, inside the phone's width. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

.in-app-browser {
  position: fixed;
  inset: 0;
  z-index: 10000;
  width: 100%;
  height: 100%;
  border: 0;
  background: #fff;
}

.sms-panel {
  position: fixed;
  right: 8px;
  bottom: 8px;
  max-width: 280px;
  padding: 10px 14px;
  border-radius: 8px;
  background: #222;
  color: #fff;
  font: 14px/1.4 monospace;
  pointer-events: none;
}
