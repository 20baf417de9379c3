import { About } from './About';
import { AppearanceSettings } from './AppearanceSettings';
import { ConnectionSettings } from './ConnectionSettings';
import { GestureSettings } from './GestureSettings';
import { HelpMenu } from './HelpMenu';
import { PenSettings } from './PenSettings';

export const SETTINGS_SECTIONS = [
  { id: 'pen', icon: 'pencil', Content: PenSettings },
  { id: 'gestures', icon: 'hand-left', Content: GestureSettings },
  { id: 'connection', icon: 'wifi', Content: ConnectionSettings },
  { id: 'appearance', icon: 'color-palette', Content: AppearanceSettings },
  { id: 'help', icon: 'help-circle', Content: HelpMenu },
  { id: 'about', icon: 'information-circle', Content: About },
] as const;

export type SettingsSection = (typeof SETTINGS_SECTIONS)[number];
