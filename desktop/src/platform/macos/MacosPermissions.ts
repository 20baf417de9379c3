import type { Permission } from '@nibwire/protocol';

import type { Permissions, PermissionState } from '../types';
import { checkStatus, deliverPendingNotifications } from './native/coreFoundation';
import type { NativeApi } from './native/createNativeApi';
import { type ReleasePool, withReleasePool } from './native/releasePool';
import { queryWindows, WindowListOption } from './windowSystem/windowList';

const PRIVACY_SETTINGS_URL = 'x-apple.systempreferences:com.apple.preference.security';

export class MacosPermissions implements Permissions {
  constructor(private readonly api: NativeApi) {}

  listPermissions(): PermissionState[] {
    return withReleasePool(this.api, () => {
      deliverPendingNotifications(this.api);
      return [
        { permission: 'screenRecording', isGranted: this.canRecordScreen() },
        { permission: 'accessibility', isGranted: this.api.AXIsProcessTrusted() },
      ];
    });
  }

  /** The request adds the application to the list in Settings, but may show no prompt. */
  requestPermission(permission: Permission): void {
    withReleasePool(this.api, (pool) => {
      if (permission === 'screenRecording') {
        this.api.CGRequestScreenCaptureAccess();
        this.openPrivacySettings(pool, 'Privacy_ScreenCapture');
      } else if (permission === 'accessibility') {
        this.requestAccessibility(pool);
        this.openPrivacySettings(pool, 'Privacy_Accessibility');
      }
    });
  }

  /**
   * The preflight result stays false until the process restarts. A later grant shows in the
   * window titles of other applications, which macOS withholds without the permission.
   */
  private canRecordScreen(): boolean {
    return (
      this.api.CGPreflightScreenCaptureAccess() ||
      queryWindows(this.api, WindowListOption.onScreen).some(({ title }) => title !== '')
    );
  }

  private requestAccessibility(pool: ReleasePool): void {
    const { api } = this;
    const options = api.CFDictionaryCreate(
      null,
      BigUint64Array.of(api.getConstant('kAXTrustedCheckOptionPrompt')),
      BigUint64Array.of(api.getConstant('kCFBooleanTrue')),
      1,
      api.getAddress('kCFTypeDictionaryKeyCallBacks'),
      api.getAddress('kCFTypeDictionaryValueCallBacks'),
    );
    api.AXIsProcessTrustedWithOptions(pool.add('CFDictionary', options));
  }

  private openPrivacySettings(pool: ReleasePool, anchor: string): void {
    const address = pool.createString(`${PRIVACY_SETTINGS_URL}?${anchor}`);
    const url = pool.add('CFURL', this.api.CFURLCreateWithString(null, address, null));
    checkStatus('LSOpenCFURLRef', this.api.LSOpenCFURLRef(url, null));
  }
}
