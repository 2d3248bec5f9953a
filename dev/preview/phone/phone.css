html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
  color-scheme: dark;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* React Navigation sets its own web font inline. This is the one that react-native-web gives other text. */
[style*='font-family: system-ui'] {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif !important;
}

/* The app's fields render their own focus state. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

dialog {
  padding: 20px;
  border: 0;
  border-radius: 12px;
  background: #2a2a2a;
  font:
    16px system-ui,
    sans-serif;

  &::backdrop {
    background: rgb(0 0 0 / 70%);
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
  }

  input,
  button {
    min-height: 48px;
    padding: 0 16px;
    border: 1px solid #888888;
    border-radius: 8px;
    background: none;
    font: inherit;
  }

  input {
    grid-column: span 2;
  }
}
