import { MAX_SOURCE_LABEL_LENGTH, truncateText, type SourceRef } from '@nibwire/protocol';

import type { DesktopWindow, Display } from '../platform/types';

export function createScreenRef(display: Display, index: number): SourceRef {
  return { kind: 'screen', targetId: display.id, label: String(index + 1) };
}

/** An application is identified by its name, which survives a restart. */
export function getApplicationId(window: DesktopWindow): string {
  return truncateLabel(window.applicationName);
}

export function createWindowRef(window: DesktopWindow): SourceRef {
  return {
    kind: 'window',
    targetId: window.id,
    label: truncateLabel(window.title.trim() || window.applicationName),
    applicationName: getApplicationId(window),
  };
}

function truncateLabel(label: string): string {
  return truncateText(label, MAX_SOURCE_LABEL_LENGTH);
}
