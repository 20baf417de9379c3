import { clamp } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';

interface PositionStepperProps {
  index: number;
  shortcutCount: number;
  onChange: (index: number) => void;
}

/** Reorders a shortcut without dragging. */
export function PositionStepper({
  index,
  shortcutCount,
  onChange,
}: PositionStepperProps): ReactNode {
  const { t } = useTranslation('shortcuts');

  function moveByOffset(offset: number): void {
    onChange(clamp(index + offset, 0, shortcutCount - 1));
  }

  return (
    <Card>
      <ListRow
        aria-live="polite"
        title={t('form.position')}
        subtitle={t('form.positionValue', { position: index + 1, total: shortcutCount })}
        trailing={
          <View className="-my-1 -mr-2 flex-row">
            <IconButton
              icon="arrow-up"
              color="secondary"
              label={t('list.moveUp')}
              onPress={() => moveByOffset(-1)}
            />
            <IconButton
              icon="arrow-down"
              color="secondary"
              label={t('list.moveDown')}
              onPress={() => moveByOffset(1)}
            />
          </View>
        }
      />
    </Card>
  );
}
