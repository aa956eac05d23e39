/* A phone draws no focus ring around a text input. The app's own field border shows the focus. */
input,
textarea {
  outline: none;
}
