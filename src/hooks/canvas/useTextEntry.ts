import { useState } from 'react';

import { useStores } from '@/hooks/useStores';

interface TextEntry {
  /** Kept until it is typed, also while the dialog is closed. */
  text: string;
  error: 'empty' | 'disconnected' | null;
  shouldPressEnter: boolean;
  changeText: (text: string) => void;
  setShouldPressEnter: (shouldPressEnter: boolean) => void;
  submitText: () => void;
}

export function useTextEntry(onTyped: () => void): TextEntry {
  const { sessionController } = useStores();
  const [text, setText] = useState('');
  const [error, setError] = useState<TextEntry['error']>(null);
  const [shouldPressEnter, setShouldPressEnter] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitText(): void {
    if (text === '' && !shouldPressEnter) return setError('empty');
    if (!sessionController.typeText(text)) return setError('disconnected');
    if (shouldPressEnter) sessionController.tapKeys(['Enter']);
    changeText('');
    onTyped();
  }

  return { text, error, shouldPressEnter, changeText, setShouldPressEnter, submitText };
}
