import type { Settings } from '@/domain/settings';
import { useSettingsStore } from '@/hooks/useStores';

/** Returns one setting and the function that applies and saves a new value. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const value = useSettingsStore((state) => state.settings[name]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return [value, (newValue) => updateSettings({ [name]: newValue })];
}
