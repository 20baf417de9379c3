import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-lg border border-hairline bg-surface ${className}`}
      {...props}
    />
  );
}
