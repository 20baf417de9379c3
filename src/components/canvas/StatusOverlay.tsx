import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { CanvasStatus } from '@/hooks/canvas/getCanvasStatus';
import { useStatusActions } from '@/hooks/canvas/useStatusActions';
import { useSettingsStore } from '@/hooks/useStores';

import { useCanvasContext } from './CanvasContext';
import { STATUS_APPEARANCES } from './statusAppearances';

/** Dims the picture and the toolbar, and says what keeps the user from drawing. */
export function StatusOverlay({ status }: { status: CanvasStatus }): ReactNode {
  const { t } = useTranslation('canvas');
  const { computer } = useCanvasContext();
  const actions = useStatusActions(computer);
  const { icon, color, primaryAction, otherActions } = STATUS_APPEARANCES[status];
  const preferredLink = useSettingsStore(({ settings }) => settings.preferredLink);
  const messageKey =
    status === 'unreachable' && preferredLink !== 'auto'
      ? (`status.unreachable.${preferredLink}Only` as const)
      : (`status.${status}.message` as const);

  return (
    <View className="absolute inset-0 bg-backdrop">
      <ScrollView contentContainerClassName="grow items-center justify-center p-4">
        <View className="w-full max-w-[400px] rounded-lg border border-hairline bg-raised p-5">
          <StatusMessage
            icon={icon}
            color={color}
            title={t(`status.${status}.title`)}
            message={t(messageKey, { name: computer.name })}
          >
            {primaryAction && (
              <Button label={t(`actions.${primaryAction}`)} onPress={actions[primaryAction]} />
            )}
            <View className="flex-row flex-wrap gap-2">
              {otherActions.map((action) => (
                <Button
                  key={action}
                  variant="secondary"
                  label={t(`actions.${action}`)}
                  onPress={actions[action]}
                  className="grow"
                />
              ))}
            </View>
          </StatusMessage>
        </View>
      </ScrollView>
    </View>
  );
}
