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

/* Gesture handler stops a browser from scrolling the toolbar's shortcuts; Android scrolls them. */
[role='toolbar'] [role='group'] [role='button'] {
  touch-action: pan-x pan-y !important;
}
