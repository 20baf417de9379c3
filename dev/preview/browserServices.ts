import type { CryptoProvider } from '@nibwire/protocol';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { randomBytes } from '@noble/ciphers/utils.js';

import type { AppLifecycle, NetworkMonitor, NetworkState, SecureStorage } from '@/services/types';

export const browserCrypto: CryptoProvider = {
  getRandomBytes: randomBytes,
  encrypt: ({ key, nonce, associatedData }, plaintext) =>
    chacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
  decrypt: ({ key, nonce, associatedData }, ciphertext) =>
    chacha20poly1305(key, nonce, associatedData).decrypt(ciphertext),
};

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

export const browserLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    const reportVisibility = (): void => listener(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', reportVisibility, { signal });
    window.addEventListener('blur', () => listener('blur'), { signal });
    return () => subscription.abort();
  },
};

/** A `networkchange` event on `window`, with a NetworkState as its `detail`, changes the network. */
export function createFakeNetworkMonitor(scenario: string | null): NetworkMonitor {
  const hasWifi = scenario !== 'offline' && scenario !== 'usb';
  let state: NetworkState = hasWifi
    ? { type: 'lan', ipAddress: '192.0.2.31' }
    : { type: 'none', ipAddress: null };
  window.addEventListener('networkchange', (event) => {
    state = (event as CustomEvent<NetworkState>).detail;
  });

  return {
    subscribe(listener) {
      const reportState = (): void => listener(state);
      reportState();
      window.addEventListener('networkchange', reportState);
      return () => window.removeEventListener('networkchange', reportState);
    },
  };
}
