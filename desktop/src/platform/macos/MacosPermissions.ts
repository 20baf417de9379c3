import type { Permission } from '@nibwire/protocol';

import type { Permissions, PermissionState } from '../types';
import { checkStatus, deliverPendingNotifications } from './native/coreFoundation';
import type { NativeApi } from './native/createNativeApi';
import { type ReleasePool, withReleasePool } from './native/releasePool';
import { createApplicationElement, listWindowElements } from './windowSystem/accessibility';
import { queryWindows, WindowListOption } from './windowSystem/windowList';

const PRIVACY_SETTINGS_URL = 'x-apple.systempreferences:com.apple.preference.security';

/**
 * macOS can cache a denial until the process restarts, so a later grant is detected by its effect
 * on other applications' windows. It is remembered, because such a window is not always on screen.
 */
export class MacosPermissions implements Permissions {
  private hasReadWindowTitle = false;
  private hasReadWindowElement = false;

  constructor(private readonly api: NativeApi) {}

  listPermissions(): PermissionState[] {
    return withReleasePool(this.api, (pool) => {
      deliverPendingNotifications(this.api);
      return [
        { permission: 'screenRecording', isGranted: this.canRecordScreen() },
        { permission: 'accessibility', isGranted: this.canControlComputer(pool) },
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

  private canRecordScreen(): boolean {
    if (this.hasReadWindowTitle || this.api.CGPreflightScreenCaptureAccess()) return true;
    const windows = queryWindows(this.api, WindowListOption.onScreen);
    this.hasReadWindowTitle = windows.some(({ title }) => title !== '');
    return this.hasReadWindowTitle;
  }

  private canControlComputer(pool: ReleasePool): boolean {
    const { api } = this;
    if (this.hasReadWindowElement || api.AXIsProcessTrusted()) return true;
    const [frontWindow] = queryWindows(api, WindowListOption.onScreen);
    if (!frontWindow) return false;
    const application = createApplicationElement(api, pool, frontWindow.processId);
    this.hasReadWindowElement = listWindowElements(api, pool, application).length > 0;
    return this.hasReadWindowElement;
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
