import { alertCircle } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { dismissCommandFailure, useControlStore } from '../controlStore';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';

export function CommandFailureToast(): ReactNode {
  const hasCommandFailed = useControlStore((store) => store.hasCommandFailed);
  if (!hasCommandFailed) return null;

  return (
    <div
      role="alert"
      className="fixed inset-x-4 bottom-6 mx-auto flex w-fit items-center gap-3 rounded-md border border-outline bg-raised py-2 pl-4 pr-2 text-sm shadow-2xl"
    >
      <Icon icon={alertCircle} className="size-5 text-danger" />
      That did not work. Try again, or check Nibwire’s terminal window.
      <Button onClick={dismissCommandFailure}>Dismiss</Button>
    </div>
  );
}
