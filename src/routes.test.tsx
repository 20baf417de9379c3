import { loadAsync } from 'expo-font';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { FullScreen } from '@/components/canvas/FullScreen';
import { AppProvider } from '@/providers/AppProvider';
import { createStores, type Stores } from '@/stores/createStores';
import { fontAssets } from '@/theme/fontAssets';

import { FakeDevice } from '../dev/testing/FakeDevice';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/react-native-skia', () => {
  const renderNothing = () => null;
  return new Proxy({}, { get: () => renderNothing });
});

// With an empty cache, the first test transforms most of React Native.
jest.setTimeout(180_000);

const HOST = { name: 'Studio PC', os: 'windows' as const, addresses: [] };
const CREDENTIALS = { hostId: 'studio', deviceId: 'tablet', pairKey: new Uint8Array(32) };

let services;
let stores: Stores;

beforeAll(() => loadAsync(fontAssets));

beforeEach(async () => {
  services = Object.assign(new FakeDevice(), { PointerView: View });
  stores = await createStores(services);
});

// `renderRouter` installs fake timers.
afterEach(() => jest.useRealTimers());

function renderRoute(initialUrl: string) {
  renderRouter('app', {
    initialUrl,
    wrapper: (props) => <AppProvider services={services} stores={stores} {...props} />,
  });
}

async function setConnectingSession() {
  const computer = await stores.computerStore.getState().savePairing(HOST, CREDENTIALS);
  stores.sessionStore.setState({ state: 'connecting', computerId: computer.id });
}

function layOutCanvas() {
  // The event bubbles to the screen's root view.
  fireEvent(screen.UNSAFE_getByType(FullScreen), 'layout', {
    nativeEvent: { layout: { width: 1280, height: 800 } },
  });
}

it.each([
  ['/', 'No computers yet'],
  ['/shortcuts', 'Shortcuts'],
  ['/shortcut?os=windows', 'New shortcut'],
  ['/settings', 'Settings'],
  ['/test-pad', 'Test pad'],
  ['/help/usb', 'Connect with USB'],
  ['/session/settings', 'Settings'],
  ['/session/shortcuts', 'Shortcuts'],
  ['/unknown', 'Nothing here'],
])('renders %s with the heading "%s"', (url, name) => {
  renderRoute(url);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('renders Pairing with its code', () => {
  stores.pairingStore.setState({
    target: { ...HOST, hostId: 'studio' },
    progress: { step: 'comparing', code: '123456', computerName: 'Studio PC', expiresAtMs: 0 },
  });

  renderRoute('/pairing');

  expect(screen.getByLabelText(/1 2 3 4 5 6/)).toBeOnTheScreen();
});

it('renders Source Pick', async () => {
  await setConnectingSession();

  renderRoute('/sources');

  expect(screen.getByText('What do you want to show?')).toBeOnTheScreen();
});

it('renders Canvas after its first layout', async () => {
  await setConnectingSession();
  renderRoute('/canvas');

  layOutCanvas();

  expect(screen.getByRole('heading', { name: 'Connecting…' })).toBeOnTheScreen();
});

it('cancels a connecting session on Back', async () => {
  await setConnectingSession();
  renderRoute('/canvas');
  layOutCanvas();

  act(() => router.back());

  expect(stores.sessionStore.getState().state).toBe('idle');
  expect(screen).toHavePathname('/');
});

it('returns to Canvas when the app is mounted again during a session', async () => {
  await setConnectingSession();
  renderRoute('/canvas');
  layOutCanvas();
  screen.unmount();

  renderRoute('/');

  expect(screen).toHavePathname('/canvas');
});

it('ends the session when Canvas fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  services.PointerView = () => {
    throw new Error('PointerView failed');
  };
  await setConnectingSession();
  renderRoute('/canvas');

  layOutCanvas();

  expect(stores.sessionStore.getState().state).toBe('idle');
});
