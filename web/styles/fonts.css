/* The same family names as on a phone. A browser fetches only the scripts that a page shows. */

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff2');
  unicode-range:
    U+0951-0952, U+0964-0965, U+0980-09FE, U+1CD0, U+1CD2, U+1CD5-1CD6, U+1CD8,
    U+1CE1, U+1CEA, U+1CED, U+1CF2, U+1CF5-1CF7, U+200C-200D, U+20B9, U+25CC,
    U+A8F1;
}

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-devanagari-400-normal.woff2');
  unicode-range:
    U+0900-097F, U+1CD0-1CF9, U+200C-200D, U+20A8, U+20B9, U+20F0, U+25CC,
    U+A830-A839, U+A8E0-A8FF, U+11B00-11B09;
}

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-cyrillic-400-normal.woff2');
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-greek-400-normal.woff2');
  unicode-range:
    U+0370-0377, U+037A-037F, U+0384-038A, U+038C, U+038E-03A1, U+03A3-03FF;
}

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-ext-400-normal.woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304,
    U+0308, U+0329, U+1D00-1DBF, U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB,
    U+20AD-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-vietnamese-400-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1,
    U+01AF-01B0, U+0300-0301, U+0303-0304, U+0308-0309, U+0323, U+0329,
    U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: NotoSans-Regular;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC,
    U+0304, U+0308, U+0329, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212,
    U+2215, U+FEFF, U+FFFD;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-500-normal.woff2');
  unicode-range:
    U+0951-0952, U+0964-0965, U+0980-09FE, U+1CD0, U+1CD2, U+1CD5-1CD6, U+1CD8,
    U+1CE1, U+1CEA, U+1CED, U+1CF2, U+1CF5-1CF7, U+200C-200D, U+20B9, U+25CC,
    U+A8F1;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-devanagari-500-normal.woff2');
  unicode-range:
    U+0900-097F, U+1CD0-1CF9, U+200C-200D, U+20A8, U+20B9, U+20F0, U+25CC,
    U+A830-A839, U+A8E0-A8FF, U+11B00-11B09;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-cyrillic-500-normal.woff2');
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-greek-500-normal.woff2');
  unicode-range:
    U+0370-0377, U+037A-037F, U+0384-038A, U+038C, U+038E-03A1, U+03A3-03FF;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-ext-500-normal.woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304,
    U+0308, U+0329, U+1D00-1DBF, U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB,
    U+20AD-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-vietnamese-500-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1,
    U+01AF-01B0, U+0300-0301, U+0303-0304, U+0308-0309, U+0323, U+0329,
    U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: NotoSans-Medium;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-500-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC,
    U+0304, U+0308, U+0329, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212,
    U+2215, U+FEFF, U+FFFD;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-700-normal.woff2');
  unicode-range:
    U+0951-0952, U+0964-0965, U+0980-09FE, U+1CD0, U+1CD2, U+1CD5-1CD6, U+1CD8,
    U+1CE1, U+1CEA, U+1CED, U+1CF2, U+1CF5-1CF7, U+200C-200D, U+20B9, U+25CC,
    U+A8F1;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-devanagari-700-normal.woff2');
  unicode-range:
    U+0900-097F, U+1CD0-1CF9, U+200C-200D, U+20A8, U+20B9, U+20F0, U+25CC,
    U+A830-A839, U+A8E0-A8FF, U+11B00-11B09;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-cyrillic-700-normal.woff2');
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-greek-700-normal.woff2');
  unicode-range:
    U+0370-0377, U+037A-037F, U+0384-038A, U+038C, U+038E-03A1, U+03A3-03FF;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-ext-700-normal.woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304,
    U+0308, U+0329, U+1D00-1DBF, U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB,
    U+20AD-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-vietnamese-700-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1,
    U+01AF-01B0, U+0300-0301, U+0303-0304, U+0308-0309, U+0323, U+0329,
    U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: NotoSans-Bold;
  font-display: swap;
  src: url('@fontsource/noto-sans/files/noto-sans-latin-700-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC,
    U+0304, U+0308, U+0329, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212,
    U+2215, U+FEFF, U+FFFD;
}
