import { type ReactNode, useId, useRef } from 'react';

import { Button } from './Button';

interface ConfirmButtonProps {
  /** The text of the button, and of the dialog's confirming button. */
  label: string;
  accessibleName?: string;
  question: ReactNode;
  consequence: string;
  onConfirm: () => void;
}

/** A button that asks in a modal dialog before it calls `onConfirm`. */
export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  const { label, accessibleName, question, consequence, onConfirm } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const questionId = useId();

  return (
    <>
      <Button
        aria-label={accessibleName}
        aria-haspopup="dialog"
        onClick={() => dialogRef.current?.showModal()}
      >
        {label}
      </Button>
      <dialog
        ref={dialogRef}
        aria-labelledby={questionId}
        className="w-[25rem] rounded-lg border border-hairline bg-raised p-5 text-primary backdrop:bg-backdrop"
      >
        <h2 id={questionId} className="text-xl font-bold">
          {question}
        </h2>
        <p className="mt-2 text-sm text-secondary">{consequence}</p>
        <form method="dialog" className="mt-5 grid grid-cols-2 gap-3">
          <Button type="submit" shape="block">
            Cancel
          </Button>
          <Button type="submit" shape="block" variant="danger" onClick={onConfirm}>
            {label}
          </Button>
        </form>
      </dialog>
    </>
  );
}
