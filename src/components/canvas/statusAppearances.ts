import type { IconName } from '@/components/ui/Icon';
import type { TileColor } from '@/components/ui/IconTile';
import type { CanvasStatus } from '@/hooks/canvas/getCanvasStatus';
import type { StatusAction } from '@/hooks/canvas/useStatusActions';

interface StatusAppearance {
  /** Without it the status shows a spinner. */
  icon?: IconName;
  color?: TileColor;
  primaryAction?: StatusAction;
  otherActions: StatusAction[];
}

const ENDED: StatusAppearance = { primaryAction: 'retry', otherActions: ['leave'] };

const UNPAIRED: StatusAppearance = {
  icon: 'key-outline',
  color: 'warning',
  primaryAction: 'pairAgain',
  otherActions: ['leave'],
};

const PERMISSION_MISSING: StatusAppearance = {
  icon: 'lock-closed-outline',
  color: 'warning',
  otherActions: ['disconnect'],
};

const NO_PICTURE: StatusAppearance = { otherActions: ['switchSource', 'disconnect'] };

export const STATUS_APPEARANCES: Record<CanvasStatus, StatusAppearance> = {
  connecting: { otherActions: ['cancel'] },
  reconnecting: { otherActions: ['disconnect'] },

  waitingForFrame: NO_PICTURE,
  sourceMinimized: { ...NO_PICTURE, icon: 'eye-off-outline', primaryAction: 'bringToFront' },
  captureStalled: { ...NO_PICTURE, icon: 'pause-circle-outline', color: 'warning' },

  screenRecording: PERMISSION_MISSING,
  accessibility: PERMISSION_MISSING,
  uinput: PERMISSION_MISSING,

  unreachable: { ...ENDED, icon: 'cloud-offline-outline', color: 'danger' },
  versionMismatch: { ...ENDED, icon: 'arrow-up-circle-outline', color: 'warning' },
  replaced: { ...ENDED, icon: 'swap-horizontal-outline' },
  disconnected: { ...ENDED, icon: 'power-outline', color: 'secondary' },
  keyRefused: UNPAIRED,
  removed: UNPAIRED,
};
