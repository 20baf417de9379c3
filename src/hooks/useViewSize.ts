import type { Size } from '@nibwire/protocol';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, null before its first layout, and the `onLayout` that measures it. */
export function useViewSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
