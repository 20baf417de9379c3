import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

interface DiscardGuard {
  isConfirming: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
}

/** Closes the screen when `isFinished`. Until then, leaving it with `hasChanges` needs confirmation. */
export function useDiscardGuard({
  hasChanges,
  isFinished,
}: {
  hasChanges: boolean;
  isFinished: boolean;
}): DiscardGuard {
  const [step, setStep] = useState<'editing' | 'confirming' | 'discarded'>('editing');
  const shouldClose = isFinished || step === 'discarded';

  usePreventRemove(hasChanges && !shouldClose, () => setStep('confirming'));

  useEffect(() => {
    if (shouldClose) router.back();
  }, [shouldClose]);

  return {
    isConfirming: step === 'confirming',
    discardChanges: () => setStep('discarded'),
    keepEditing: () => setStep('editing'),
  };
}
