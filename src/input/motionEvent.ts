// Constants of android.view.MotionEvent.

export const MotionAction = {
  DOWN: 0,
  UP: 1,
  MOVE: 2,
  CANCEL: 3,
  POINTER_DOWN: 5,
  POINTER_UP: 6,
  HOVER_MOVE: 7,
  HOVER_ENTER: 9,
  HOVER_EXIT: 10,
  BUTTON_PRESS: 11,
  BUTTON_RELEASE: 12,
  // Some Samsung devices report these while the S Pen's button is held.
  SAMSUNG_DOWN: 211,
  SAMSUNG_UP: 212,
  SAMSUNG_MOVE: 213,
  SAMSUNG_CANCEL: 214,
} as const;

export const ToolType = { FINGER: 1, STYLUS: 2, MOUSE: 3, ERASER: 4 } as const;

export const MotionButton = {
  SECONDARY: 2,
  TERTIARY: 4,
  STYLUS_PRIMARY: 32,
  STYLUS_SECONDARY: 64,
} as const;

/** Set on the up event of a contact that Android classified as unintentional. */
export const FLAG_CANCELED = 32;
