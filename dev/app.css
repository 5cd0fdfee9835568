html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone shows no permanent scrollbars and no outline around a focused text input. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* On a phone, a multiline text input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its layout. React Navigation's web build sets
 * `display: none`, under which a list measures every row as 0 pt high and renders them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
