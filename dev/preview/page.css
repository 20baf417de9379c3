/* Removes what a browser draws and Android does not. */
html {
  color-scheme: dark;
  user-select: none;
}

* {
  scrollbar-width: none;
}

input,
textarea,
[aria-hidden='true'] {
  outline: none;
}
