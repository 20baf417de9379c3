import type { HostOs } from '@nibwire/protocol';
import { useEffect, useState } from 'react';

import { findWindowsInkTip, type WindowsInkTip } from '@/domain/windowsInk';
import { useStores } from '@/hooks/useStores';

interface WindowsInkTipState {
  tip: WindowsInkTip | null;
  dismissTip: () => void;
}

/** Returns an application's tip from the first time that it comes to the front until dismissed. */
export function useWindowsInkTip(os: HostOs): WindowsInkTipState {
  const { sessionStore, settingsStore } = useStores();
  const [tip, setTip] = useState<WindowsInkTip | null>(null);

  useEffect(() => {
    if (os !== 'windows') return;

    function showNewTip(): void {
      const applicationName = sessionStore.getState().status?.foregroundApplication;
      const foregroundTip = applicationName ? findWindowsInkTip(applicationName) : null;
      const { settings, updateSettings } = settingsStore.getState();
      if (!foregroundTip || settings.shownInkTips.includes(foregroundTip.id)) return;
      updateSettings({ shownInkTips: [...settings.shownInkTips, foregroundTip.id] });
      setTip(foregroundTip);
    }

    showNewTip();
    return sessionStore.subscribe(showNewTip);
  }, [os, sessionStore, settingsStore]);

  return { tip, dismissTip: () => setTip(null) };
}
