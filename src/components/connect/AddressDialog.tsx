import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '@/components/ui/PromptDialog';
import { useAddressForm } from '@/hooks/connect/useAddressForm';
import type { DiscoveredComputer } from '@/services/types';

interface AddressDialogProps {
  isVisible: boolean;
  onFound: (computer: DiscoveredComputer) => void;
  onClose: () => void;
}

export function AddressDialog({ isVisible, onFound, onClose }: AddressDialogProps): ReactNode {
  const { t } = useTranslation('connect');
  const form = useAddressForm((computer) => {
    onClose();
    onFound(computer);
  });

  function cancelDialog(): void {
    form.cancelCheck();
    onClose();
  }

  return (
    <PromptDialog
      isVisible={isVisible}
      title={t('address.title')}
      message={t('address.message')}
      field={{
        label: t('address.label'),
        placeholder: t('address.placeholder'),
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
        value: form.text,
        onChangeText: form.changeText,
        error: form.error && t(`address.errors.${form.error}`),
      }}
      submitLabel={t('address.submit')}
      isBusy={form.isChecking}
      onSubmit={() => void form.submitAddress()}
      onClose={cancelDialog}
    />
  );
}
