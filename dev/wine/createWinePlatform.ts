import { createWindowsPlatform } from '../../desktop/src/platform/windows';
import { declareSyntheticPointerApi } from '../../desktop/src/platform/windows/bindings/syntheticPointer';
import type { Platform } from '../../desktop/src/platform/types';

/** The Windows platform, with the test DLL for the pointer functions that Wine lacks. */
export function createWinePlatform(): Platform {
  return createWindowsPlatform(declareSyntheticPointerApi('synthetic_pointer.dll'));
}
