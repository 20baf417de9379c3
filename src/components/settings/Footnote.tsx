import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** A remark below a card. */
export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" className="px-1 pt-3">
      {text}
    </Text>
  );
}
