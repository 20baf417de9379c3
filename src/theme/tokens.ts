// The design tokens of the app and the control page. Sizes are in dp.

export const colors = {
  background: '#0a0a0a',
  inset: '#141414',
  surface: '#1c1c1c',
  raised: '#242424',
  pressed: '#2a2a2a',
  control: '#3a3a3d',
  letterbox: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',

  primary: '#ffffff',
  secondary: 'rgba(255, 255, 255, 0.7)',
  muted: 'rgba(255, 255, 255, 0.6)',

  hairline: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(255, 255, 255, 0.15)',
  strong: 'rgba(255, 255, 255, 0.25)',

  success: '#22c55e',
  warning: '#f59e0b',
  error: '#ef4444',
  /** `error`, lightened to a 4.5:1 contrast for text on every surface. */
  danger: '#f87171',
} as const;

/** Text on an accent colour is `colors.background`. */
export const accentColors = {
  sky: '#0ea5e9',
  teal: '#14b8a6',
  green: '#22c55e',
  orange: '#f97316',
  red: '#ef4444',
  pink: '#ec4899',
} as const;

/** Font size and line height. */
export const fontSizes = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  '2xl': [24, 30],
  '3xl': [28, 34],
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24 } as const;
