html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no layout space. */
* {
  scrollbar-width: none;
}

/* A phone's multiline text input grows with its text. */
textarea {
  field-sizing: content;
}
