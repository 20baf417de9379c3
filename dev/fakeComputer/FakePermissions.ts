import type { HostOs, Permission } from '@nibwire/protocol';

import type { Permissions, PermissionState } from '../../desktop/src/platform/types';

const REQUIRED_PERMISSIONS: Record<HostOs, Permission[]> = {
  windows: [],
  mac: ['screenRecording', 'accessibility'],
  linux: ['uinput'],
};

/** Starts with every permission of the OS granted. */
export class FakePermissions implements Permissions {
  /** The argument of each `requestPermission` call. */
  readonly requestedPermissions: Permission[] = [];
  private readonly grants: Map<Permission, boolean>;

  constructor(os: HostOs) {
    this.grants = new Map(REQUIRED_PERMISSIONS[os].map((permission) => [permission, true]));
  }

  listPermissions(): PermissionState[] {
    return Array.from(this.grants, ([permission, isGranted]) => ({ permission, isGranted }));
  }

  requestPermission(permission: Permission): void {
    this.requestedPermissions.push(permission);
  }

  setPermission(permission: Permission, isGranted: boolean): void {
    this.grants.set(permission, isGranted);
  }
}
