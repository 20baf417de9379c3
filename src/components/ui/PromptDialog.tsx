import type { ReactNode } from 'react';

import { useWindowClass } from '@/hooks/useWindowClass';

import { Dialog, type DialogProps } from './Dialog';
import { DialogActions } from './DialogActions';
import { TextField, type TextFieldProps } from './TextField';

interface PromptDialogProps extends Omit<DialogProps, 'children'> {
  field: TextFieldProps;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: () => void;
}

/** Asks for one line of text. In landscape it is one row, which fits above a phone's keyboard. */
export function PromptDialog({
  field,
  submitLabel,
  isBusy,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactNode {
  const { isShort } = useWindowClass();
  const actions = (
    <DialogActions
      isInline={isShort}
      label={submitLabel}
      isBusy={isBusy}
      onPress={onSubmit}
      onCancel={dialogProps.onClose}
    />
  );
  return (
    <Dialog {...dialogProps} isCompact={isShort}>
      <TextField
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        trailing={isShort && actions}
        {...field}
      />
      {!isShort && actions}
    </Dialog>
  );
}
