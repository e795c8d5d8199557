@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Literata-Regular';
  src: url('../../src/assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: 'Literata-Italic';
  src: url('../../src/assets/fonts/Literata-Italic.ttf');
}

@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../../src/assets/fonts/Literata-SemiBold.ttf');
}
