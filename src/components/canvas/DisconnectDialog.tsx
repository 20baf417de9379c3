import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSessionStore } from '@/hooks/useStores';

import { useCanvasContext } from './CanvasContext';

export function DisconnectDialog(): ReactNode {
  const { t } = useTranslation('canvas');
  const { computer, dialog, setDialog } = useCanvasContext();
  const disconnect = useSessionStore((session) => session.disconnect);
  return (
    <ConfirmDialog
      isVisible={dialog === 'disconnect'}
      title={t('disconnect.title', { name: computer.name })}
      message={t('disconnect.message')}
      confirmLabel={t('actions.disconnect')}
      onConfirm={disconnect}
      onClose={() => setDialog(null)}
    />
  );
}
