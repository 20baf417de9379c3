import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AccentScope } from '@/components/ui/AccentScope';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';

const ERRORS = {
  crash: { icon: 'warning-outline', color: 'danger', actionKey: 'retry' },
  databaseFailed: { icon: 'server-outline', color: 'danger', actionKey: 'retry' },
  databaseNewer: { icon: 'arrow-up-circle-outline', color: 'warning', actionKey: 'retry' },
  notFound: { icon: 'compass-outline', color: 'accent', actionKey: 'notFound.action' },
} as const;

interface ErrorScreenProps {
  kind: keyof typeof ERRORS;
  onAction: () => void;
}

/** Needs no store, so it also works before the database is open. */
export function ErrorScreen({ kind, onAction }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { icon, color, actionKey } = ERRORS[kind];
  return (
    <AccentScope>
      <ScrollView className="bg-background" contentContainerClassName="grow justify-center p-8">
        <StatusMessage
          icon={icon}
          color={color}
          title={t(`${kind}.title`)}
          message={t(`${kind}.message`)}
        >
          <Button label={t(actionKey)} onPress={onAction} />
        </StatusMessage>
      </ScrollView>
    </AccentScope>
  );
}
