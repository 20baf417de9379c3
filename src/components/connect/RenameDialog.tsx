import { MAX_NAME_LENGTH } from '@nibwire/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '@/components/ui/PromptDialog';
import type { Computer } from '@/domain/computer';
import { countCharacters, normalizeText, validateLength } from '@/domain/text';
import { useComputerStore } from '@/hooks/useStores';

export interface RenameDialogProps {
  computer: Computer;
  isVisible: boolean;
  onClose: () => void;
  onHidden: () => void;
}

export function RenameDialog({ computer, ...dialogProps }: RenameDialogProps): ReactNode {
  const { t } = useTranslation(['connect', 'common']);
  const updateComputer = useComputerStore((state) => state.updateComputer);
  const [name, setName] = useState(computer.name);
  const [error, setError] = useState<string | null>(null);

  function changeName(changedName: string): void {
    setName(changedName);
    setError(null);
  }

  async function saveName(): Promise<void> {
    const lengthError = validateLength(name, MAX_NAME_LENGTH);
    if (lengthError) return setError(t(`rename.errors.${lengthError}`, { max: MAX_NAME_LENGTH }));
    const isSaved = await updateComputer(computer.id, { name: normalizeText(name) });
    if (isSaved) dialogProps.onClose();
    else setError(t('common:saveFailed'));
  }

  return (
    <PromptDialog
      {...dialogProps}
      title={t('rename.title')}
      field={{
        label: t('rename.label'),
        selectTextOnFocus: true,
        value: name,
        onChangeText: changeName,
        counter: `${countCharacters(name)}/${MAX_NAME_LENGTH}`,
        error,
      }}
      submitLabel={t('common:save')}
      onSubmit={() => void saveName()}
    />
  );
}
