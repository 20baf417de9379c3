import type { ReactNode } from 'react';

import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Text
      role="alert"
      accessibilityLiveRegion="polite"
      variant="caption"
      color="danger"
      className="px-1"
    >
      {message}
    </Text>
  );
}
