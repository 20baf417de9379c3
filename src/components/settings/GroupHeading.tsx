import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** The first row of a `ListGroup`, which names the others. */
export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="secondary" className="px-4 py-3">
      {title}
    </Text>
  );
}
