import { isDeepStrictEqual } from 'node:util';

import type { CompanionStatus } from '@nibwire/protocol';

import type { SourceTracker } from '../../sources/SourceTracker';
import type { ServerContext } from '../types';

/** Produces one session's `companion:status` messages. */
export class StatusReporter {
  private isCaptureStalled = false;
  private sentStatus: CompanionStatus | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly sourceTracker: SourceTracker,
    private readonly sendStatus: (status: CompanionStatus) => void,
  ) {}

  /** `errorMessage` is null when capture works again. */
  setCaptureError(errorMessage: string | null): void {
    if (errorMessage !== null) this.context.logger.error({ errorMessage }, 'capture failed');
    this.isCaptureStalled = errorMessage !== null;
    this.reportChanges();
  }

  reportChanges(): void {
    const { platform, permissions, runGuarded } = this.context;
    const application = runGuarded('reading the foreground application', () =>
      platform.windowSystem.getForegroundApplication(),
    );
    const status: CompanionStatus = {
      missingPermissions: permissions.listMissingPermissions(),
      isCaptureStalled: this.isCaptureStalled,
      isSourceMinimized: this.sourceTracker.isMinimized,
      isForegroundElevated: application?.isElevated ?? false,
      foregroundApplication: application?.name ?? null,
    };
    if (isDeepStrictEqual(status, this.sentStatus)) return;
    this.sentStatus = status;
    this.sendStatus(status);
  }
}
