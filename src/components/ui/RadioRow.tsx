import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ icon, isSelected, ...rowProps }: RadioRowProps): ReactNode {
  const color = isSelected ? 'accent' : 'muted';
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={icon && <Icon name={icon} color={color} />}
      trailing={
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={color} />
      }
      {...rowProps}
    />
  );
}
