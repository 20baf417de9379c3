import { LINK_ICONS, OS_ICONS } from '@/components/ui/iconNames';

export const HELP_TOPICS = [
  { id: 'windowsInk', icon: OS_ICONS.windows },
  { id: 'usb', icon: LINK_ICONS.usb },
  { id: 'macPermissions', icon: OS_ICONS.mac },
  { id: 'notListed', icon: 'search' },
] as const;

export type HelpTopicId = (typeof HELP_TOPICS)[number]['id'];
