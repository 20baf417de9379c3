import type { HostOs } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useShortcutStore } from '@/hooks/useStores';
import { useWindowClass } from '@/hooks/useWindowClass';

import { PenButtonRow } from './PenButtonRow';
import { PenDiagram } from './PenDiagram';

export function PenButtonSection({ os }: { os: HostOs }): ReactNode {
  const { t } = useTranslation('shortcuts');
  const { isTablet } = useWindowClass();
  const penButtons = useShortcutStore((state) => state.profiles[os].penButtons);
  return (
    <Section label={t('penButtons.label')}>
      <ListGroup>
        {isTablet && <PenDiagram />}
        {penButtons.map((assignment) => (
          <PenButtonRow key={assignment.button} os={os} assignment={assignment} />
        ))}
      </ListGroup>
    </Section>
  );
}
