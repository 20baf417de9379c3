import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before an action that discards something. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('cancel')}
          onPress={dialogProps.onClose}
          className="grow"
        />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} className="grow" />
      </View>
    </Dialog>
  );
}
