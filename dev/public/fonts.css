@font-face {
    font-family: 'BarlowSemiCondensed-Bold';
    src: url('/fonts/BarlowSemiCondensed-Bold.ttf');
}
@font-face {
    font-family: 'BarlowSemiCondensed-Medium';
    src: url('/fonts/BarlowSemiCondensed-Medium.ttf');
}
@font-face {
    font-family: 'HindVadodara-Regular';
    src: url('/fonts/HindVadodara-Regular.ttf');
}
@font-face {
    font-family: 'HindVadodara-SemiBold';
    src: url('/fonts/HindVadodara-SemiBold.ttf');
}
@font-face {
    font-family: 'VT323-Regular';
    src: url('/fonts/VT323-Regular.ttf');
}
@font-face {
    font-family: 'Mana';
    src: url('/fonts/Mana.ttf');
}
