import type { HostOs } from '@nibwire/protocol';

import type { Link } from '@/domain/address';

import type { IconName } from './Icon';

export const OS_ICONS: Record<HostOs, IconName> = {
  windows: 'logo-windows',
  mac: 'logo-apple',
  linux: 'logo-tux',
};

export const LINK_ICONS: Record<Link, IconName> = { wifi: 'wifi', usb: 'flash' };
