import type { HostOs, ModifierKey } from '@nibwire/protocol';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getModifierKeys } from '@/domain/shortcut';
import { getKeyName, getKeySymbol } from '@/i18n/keyNames';

import { useCanvasContext } from '../CanvasContext';
import { HoldButton } from './HoldButton';

export function ModifierButtons(): ReactNode {
  const { os } = useCanvasContext().computer;
  return getModifierKeys(os).map((code) => <ModifierButton key={code} code={code} os={os} />);
}

function ModifierButton({ code, os }: { code: ModifierKey; os: HostOs }): ReactNode {
  const { t } = useTranslation('canvas');
  const keys = useMemo(() => [code], [code]);
  const isSymbol = os === 'mac';
  return (
    <HoldButton
      keys={keys}
      label={getKeyName(code, os)}
      title={getKeySymbol(code, os)}
      titleVariant={isSymbol ? 'bodyStrong' : 'labelStrong'}
      caption={isSymbol ? t(`toolbar.macModifiers.${code}`) : undefined}
    />
  );
}
