import type { ReactNode } from 'react';

import { Dialog, type DialogProps } from './Dialog';
import { DialogActions } from './DialogActions';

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
  return (
    <Dialog {...dialogProps}>
      <DialogActions
        variant="danger"
        label={confirmLabel}
        onPress={onConfirm}
        onCancel={dialogProps.onClose}
      />
    </Dialog>
  );
}
