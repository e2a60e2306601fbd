@import '../../global.css';

@font-face {
  font-family: Rubik-Regular;
  src: url('../../src/assets/fonts/Rubik-Regular.ttf');
}
@font-face {
  font-family: Rubik-Medium;
  src: url('../../src/assets/fonts/Rubik-Medium.ttf');
}
@font-face {
  font-family: Rubik-SemiBold;
  src: url('../../src/assets/fonts/Rubik-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
}
#root {
  display: flex;
  overflow: hidden;
}
