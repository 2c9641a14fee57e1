/* Makes the browser preview's inputs behave like a phone's. Native bundles ignore this file. */
input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
