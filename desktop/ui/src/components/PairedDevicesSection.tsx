import { formatDistance } from 'date-fns';
import { phonePortraitOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useState } from 'react';

import type { PairedDeviceSummary } from '../../../src/types';
import { sendCommand } from '../controlStore';
import { ConfirmButton } from './ui/ConfirmButton';
import { Row } from './ui/Row';
import { Section } from './ui/Section';

const CLOCK_INTERVAL_MS = 30_000;

interface PairedDevicesSectionProps {
  devices: PairedDeviceSummary[];
  connectedDeviceId: string | undefined;
}

export function PairedDevicesSection({
  devices,
  connectedDeviceId,
}: PairedDevicesSectionProps): ReactNode {
  const nowMs = useCurrentTime();

  return (
    <Section title="Paired devices">
      {devices.length === 0 && (
        <Row
          icon={phonePortraitOutline}
          tone="neutral"
          title="No devices yet"
          subtitle="Devices that you allow appear here"
        />
      )}
      {devices.map(({ deviceId, name, lastUsedAt }) => (
        <Row
          key={deviceId}
          icon={phonePortraitOutline}
          tone={deviceId === connectedDeviceId ? 'success' : 'accent'}
          title={name}
          subtitle={
            deviceId === connectedDeviceId ? 'Connected now' : formatLastUse(lastUsedAt, nowMs)
          }
          accessory={
            <ConfirmButton
              label="Remove"
              accessibleName={`Remove ${name}`}
              question={
                <>
                  Remove <bdi>{name}</bdi>?
                </>
              }
              consequence="It loses access to this computer at once. To use it again, you will need to pair it again."
              onConfirm={() => sendCommand({ type: 'removeDevice', deviceId })}
            />
          }
        />
      ))}
    </Section>
  );
}

function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

function formatLastUse(lastUsedAt: string, nowMs: number): string {
  return `Used ${formatDistance(lastUsedAt, nowMs)} ago`;
}
