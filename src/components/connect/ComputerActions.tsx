import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Computer } from '@/domain/computer';
import { useComputerStore } from '@/hooks/useStores';

import { RenameDialog } from './RenameDialog';

interface ComputerActionsProps {
  computer: Computer;
  /** Called once the sheet or the dialog that followed it is hidden. */
  onFinished: () => void;
}

/** The long-press menu of a saved computer, and the dialogs that it leads to. */
export function ComputerActions({ computer, onFinished }: ComputerActionsProps): ReactNode {
  const { t } = useTranslation(['connect', 'common']);
  const forgetComputer = useComputerStore((state) => state.forgetComputer);
  const [step, setStep] = useState<'menu' | 'rename' | 'forget' | 'closed'>('menu');

  const overlayProps = {
    onClose: () => setStep('closed'),
    onHidden: step === 'closed' ? onFinished : undefined,
  };

  function confirmForget(): void {
    void forgetComputer(computer);
    setStep('closed');
  }

  return (
    <>
      <Sheet
        {...overlayProps}
        isVisible={step === 'menu'}
        title={computer.name}
        subtitle={t(`common:os.${computer.os}`)}
      >
        <ScrollView contentContainerClassName="pb-4">
          <ListGroup>
            <ListRow
              leading={<Icon name="create-outline" color="secondary" />}
              title={t('rename.action')}
              onPress={() => setStep('rename')}
            />
            <ListRow
              leading={<Icon name="trash-outline" color="danger" />}
              title={t('forget.action')}
              onPress={() => setStep('forget')}
            />
          </ListGroup>
        </ScrollView>
      </Sheet>
      <RenameDialog {...overlayProps} isVisible={step === 'rename'} computer={computer} />
      <ConfirmDialog
        {...overlayProps}
        isVisible={step === 'forget'}
        title={t('forget.title', { name: computer.name })}
        message={t('forget.message')}
        confirmLabel={t('forget.action')}
        onConfirm={confirmForget}
      />
    </>
  );
}
