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

import { RenameDialog, type RenameDialogProps } from './RenameDialog';

type Step = 'menu' | 'rename' | 'forget';
type OverlayProps = Omit<RenameDialogProps, 'computer'>;

interface ComputerActionsProps {
  computer: Computer;
  /** Called once the sheet or the dialog that followed it is hidden. */
  onFinished: () => void;
}

/** The long-press menu of a saved computer, and the dialogs that it leads to. */
export function ComputerActions({ computer, onFinished }: ComputerActionsProps): ReactNode {
  const { t } = useTranslation(['connect', 'common']);
  const forgetComputer = useComputerStore((state) => state.forgetComputer);
  const [step, setStep] = useState<Step>('menu');
  // Each overlay opens after the previous one is hidden, which would otherwise take its focus.
  const [nextStep, setNextStep] = useState<Step | null>('menu');

  function getOverlayProps(overlayStep: Step): OverlayProps {
    return {
      isVisible: step === overlayStep && nextStep === overlayStep,
      onClose: () => setNextStep(null),
      onHidden: () => (nextStep ? setStep(nextStep) : onFinished()),
    };
  }

  function confirmForget(): void {
    void forgetComputer(computer);
    setNextStep(null);
  }

  return (
    <>
      <Sheet
        {...getOverlayProps('menu')}
        title={computer.name}
        subtitle={t(`common:os.${computer.os}`)}
      >
        <ScrollView contentContainerClassName="pb-4">
          <ListGroup>
            <ListRow
              leading={<Icon name="create-outline" color="secondary" />}
              title={t('rename.action')}
              onPress={() => setNextStep('rename')}
            />
            <ListRow
              leading={<Icon name="trash-outline" color="danger" />}
              title={t('forget.action')}
              onPress={() => setNextStep('forget')}
            />
          </ListGroup>
        </ScrollView>
      </Sheet>
      <RenameDialog {...getOverlayProps('rename')} computer={computer} />
      <ConfirmDialog
        {...getOverlayProps('forget')}
        title={t('forget.title', { name: computer.name })}
        message={t('forget.message')}
        confirmLabel={t('forget.action')}
        onConfirm={confirmForget}
      />
    </>
  );
}
