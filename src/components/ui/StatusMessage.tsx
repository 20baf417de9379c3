import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowClass } from '@/hooks/useWindowClass';

import type { IconName } from './Icon';
import { IconTile, type TileColor } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface StatusMessageProps {
  /** Without it the message shows a spinner. */
  icon?: IconName;
  color?: TileColor;
  title: string;
  message?: string;
  /** The actions. */
  children?: ReactNode;
}

/** An empty, loading or error state. */
export function StatusMessage({
  icon,
  color,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <View
      aria-live="polite"
      className={`w-full max-w-[360px] items-center self-center ${isShort ? 'gap-3' : 'gap-5'}`}
    >
      {icon ? (
        <IconTile icon={icon} color={color} size={isShort ? 'medium' : 'large'} />
      ) : (
        <Spinner />
      )}
      <View className="w-full gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="secondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View className="w-full gap-2">{children}</View> : null}
    </View>
  );
}
