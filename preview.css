/* Browser preview only. A multiline TextInput grows with its text on a phone; a textarea does not. */
textarea {
  field-sizing: content;
}
