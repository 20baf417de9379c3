import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { LiveValues } from '@/hooks/settings/useTestPad';
import type { PointerCapabilities } from '@/input/types';

const CONTENT_HEIGHT_DP = 80;

export interface ReadoutProps {
  values: LiveValues;
  capabilities: PointerCapabilities | null;
}

interface ReadoutCardProps {
  title: string;
  /** The pointer that lacks this value; while it is set, a notice replaces `children`. */
  unsupportedPointer: PointerCapabilities['kind'] | null;
  /** Says what is sent for a stylus that lacks this value. */
  fallbackNote: string;
  children: ReactNode;
}

export function ReadoutCard({
  title,
  unsupportedPointer,
  fallbackNote,
  children,
}: ReadoutCardProps): ReactNode {
  const { t } = useTranslation('settings');
  const { fontScale } = useWindowDimensions();

  return (
    <Card accessible role="group" className="flex-1 justify-center px-4 py-3">
      <Text variant="small" color="muted">
        {title}
      </Text>
      {/* A height that followed the content would resize the pad, and so cancel the stroke. */}
      <View className="justify-center gap-1.5" style={{ height: CONTENT_HEIGHT_DP * fontScale }}>
        {unsupportedPointer ? (
          <>
            <Text variant="label" color="warning">
              {t('testPad.notSupported')}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1} adjustsFontSizeToFit>
              {unsupportedPointer === 'finger' ? t('testPad.fingerNote') : fallbackNote}
            </Text>
          </>
        ) : (
          children
        )}
      </View>
    </Card>
  );
}
