import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface DialogActionsProps extends ButtonProps {
  /** Set when the buttons share a row with a field. On Android, growing ones would fill the row. */
  isInline?: boolean;
  onCancel: () => void;
}

/** Cancel, and the dialog's main button. */
export function DialogActions({
  isInline = false,
  onCancel,
  ...buttonProps
}: DialogActionsProps): ReactNode {
  const { t } = useTranslation();
  const buttonClassName = isInline ? '' : 'grow';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('cancel')}
        onPress={onCancel}
        className={buttonClassName}
      />
      <Button {...buttonProps} className={buttonClassName} />
    </View>
  );
}
