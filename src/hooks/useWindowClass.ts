import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const TWO_COLUMN_MIN_WIDTH = 700;
const SHORT_MAX_HEIGHT = 480;

interface WindowClass {
  isTablet: boolean;
  /** Two columns fit: most tablets, and a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isWide: width >= TWO_COLUMN_MIN_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
  };
}
