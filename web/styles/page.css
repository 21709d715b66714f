html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  /* Screens scroll by themselves. */
  overflow: hidden;
  background: #000;
  font-family: NotoSans-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
}

#insecure {
  box-sizing: border-box;
  height: 100%;
  padding: 12vh max(24px, 50% - 16rem) 24px;
  overflow: auto;
  color: #adadad;
  line-height: 1.5;
  text-align: center;
}

#insecure h1 {
  color: #fff;
  font:
    1.5rem NotoSans-Medium,
    sans-serif;
}

input {
  text-overflow: ellipsis;
}

/* Lies unseen over the app's own field, and shows itself to be typed in. */
.date-time-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 14px;
  border: 2px solid;
  outline: none;
  font:
    1rem NotoSans-Regular,
    sans-serif;
  opacity: 0;
  cursor: pointer;
}

.date-time-input:focus {
  opacity: 1;
}

@media screen {
  #print-sheet {
    position: fixed;
    top: 0;
    visibility: hidden;
  }
}

@media print {
  html,
  body {
    height: auto;
    overflow: visible;
    background: none;
    /* Paper is white, whichever theme the app has set. */
    color-scheme: light !important;
  }

  body:has(#print-sheet) > :not(#print-sheet) {
    display: none;
  }
}

@media (hover: hover) {
  :is(button, [role='radio'], [role='tab']):not([aria-disabled='true']):hover {
    background-image: linear-gradient(#8882, #8882);
  }
}
