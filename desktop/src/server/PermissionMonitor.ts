import { isDeepStrictEqual } from 'node:util';

import type { Permission } from '@nibwire/protocol';

import type { Permissions, PermissionState } from '../platform/types';
import type { RunGuarded } from './createErrorGuard';

const POLL_INTERVAL_MS = 1_000;

/** Polls the OS's permissions, because no OS reports a grant. */
export class PermissionMonitor {
  private states: PermissionState[];
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly permissions: Permissions,
    private readonly runGuarded: RunGuarded,
  ) {
    this.states = this.readStates() ?? [];
  }

  getStates(): PermissionState[] {
    return this.states;
  }

  listMissingPermissions(): Permission[] {
    return this.states.filter((state) => !state.isGranted).map((state) => state.permission);
  }

  start(onChange: () => void): void {
    this.timer = setInterval(() => {
      const states = this.readStates();
      if (!states || isDeepStrictEqual(states, this.states)) return;
      this.states = states;
      onChange();
    }, POLL_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private readStates(): PermissionState[] | null {
    return this.runGuarded('permission check', () => this.permissions.listPermissions());
  }
}
