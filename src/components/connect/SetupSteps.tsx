import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';

const STEPS = ['install', 'network', 'tap'] as const;

export function SetupSteps(): ReactNode {
  const { t } = useTranslation('connect');
  return (
    <ListGroup>
      {STEPS.map((step, index) => (
        <ListRow
          key={step}
          leading={<NumberBadge number={index + 1} />}
          title={t(`empty.${step}.title`)}
          subtitle={t(`empty.${step}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}
