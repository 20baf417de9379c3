import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) =>
        listener(state === 'active' ? 'foreground' : 'background'),
      ),
      AppState.addEventListener('blur', () => listener('blur')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
