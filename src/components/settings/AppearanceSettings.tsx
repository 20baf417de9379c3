import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';

import { AccentRow } from './AccentRow';
import { SettingSwitch } from './SettingSwitch';

export function AppearanceSettings(): ReactNode {
  return (
    <ListGroup>
      <AccentRow />
      <SettingSwitch name="haptics" />
      <SettingSwitch name="fitBesideToolbar" />
    </ListGroup>
  );
}
