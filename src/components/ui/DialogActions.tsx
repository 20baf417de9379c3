import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

/** Cancel, and the dialog's main button. */
export function DialogActions({
  onCancel,
  ...buttonProps
}: ButtonProps & { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="secondary" label={t('cancel')} onPress={onCancel} className="grow" />
      <Button {...buttonProps} className="grow" />
    </View>
  );
}
