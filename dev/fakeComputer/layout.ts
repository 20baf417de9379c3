import type { DesktopWindow, Display } from '../../desktop/src/platform/types';

export const FAKE_DISPLAY: Display = {
  id: 'display-1',
  bounds: { x: 0, y: 0, width: 1920, height: 1080 },
  pixelRatio: 1,
  isPrimary: true,
};

/** Its artwork covers the centre of the display. */
export const PAINT_WINDOW: DesktopWindow = {
  id: 'paint',
  title: 'Mountain lake',
  applicationName: 'Easel',
  bounds: { x: 140, y: 80, width: 1120, height: 880 },
  isMinimized: false,
};

export const DOCUMENT_WINDOW: DesktopWindow = {
  id: 'document',
  title: 'Studio lease.pdf',
  applicationName: 'Reader',
  bounds: { x: 1290, y: 120, width: 580, height: 800 },
  isMinimized: false,
};
