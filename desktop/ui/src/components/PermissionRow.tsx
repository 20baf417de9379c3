import { checkmarkCircle, desktopOutline, pencilOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { PERMISSION_HELP } from '../../../src/control/permissionHelp';
import type { PermissionState } from '../../../src/platform/types';
import { sendCommand } from '../controlStore';
import { Button } from './ui/Button';
import { CommandBlock } from './ui/CommandBlock';
import { Icon } from './ui/Icon';
import { Row } from './ui/Row';

export function PermissionRow({ permission, isGranted }: PermissionState): ReactNode {
  const { title, purpose, fix, commands } = PERMISSION_HELP[permission];
  const icon = permission === 'screenRecording' ? desktopOutline : pencilOutline;

  if (isGranted) {
    const checkmark = <Icon icon={checkmarkCircle} className="size-6 text-success" />;
    return <Row icon={icon} tone="accent" title={title} subtitle="Allowed" accessory={checkmark} />;
  }

  const hasSettingsPage = commands.length === 0;
  const settingsButton = (
    <Button
      variant="warning"
      onClick={() => sendCommand({ type: 'requestPermission', permission })}
    >
      Open settings
    </Button>
  );
  return (
    <Row
      icon={icon}
      tone="warning"
      title={title}
      subtitle={purpose}
      accessory={hasSettingsPage && settingsButton}
    >
      <p className="text-sm text-secondary">{fix}</p>
      {!hasSettingsPage && <CommandBlock commands={commands} />}
    </Row>
  );
}
