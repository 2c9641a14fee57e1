/* Makes the browser preview's text and inputs behave like a phone's. Native bundles ignore this file. */
input,
textarea {
  outline: none;
  text-wrap-style: auto;
}

/* The equivalent of lineBreakStrategyIOS="push-out". */
body {
  text-wrap-style: pretty;
}

/* A multiline TextInput grows with its text, and keeps its padding around the caret. */
textarea {
  field-sizing: content;
  scroll-padding-block: 12px;
}
