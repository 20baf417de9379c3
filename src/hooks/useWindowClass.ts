import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE_DP = 600;
const TWO_COLUMN_MIN_WIDTH_DP = 700;
const SHORT_MAX_HEIGHT_DP = 480;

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
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE_DP,
    isWide: width >= TWO_COLUMN_MIN_WIDTH_DP,
    isShort: height < SHORT_MAX_HEIGHT_DP,
  };
}
