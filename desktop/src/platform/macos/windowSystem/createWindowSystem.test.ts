import { createFakeMac } from '../../../../../dev/macos/createFakeMac';

let mac;

beforeEach(() => {
  mac = createFakeMac();
});

afterEach(() => mac.close());

const listWindowIds = () => mac.platform.windowSystem.listWindows().map(({ id }) => id);

describe('displays', () => {
  const retinaBounds = { x: 0, y: 0, width: 1512, height: 982 };
  const externalBounds = { x: -1920, y: -98, width: 1920, height: 1080 };

  it('have bounds in points and their own pixel ratio', () => {
    mac.displays = [
      { id: 1, bounds: retinaBounds, pixelWidth: 3024 },
      { id: 4, bounds: externalBounds, pixelWidth: 1920 },
    ];
    expect(mac.platform.windowSystem.listDisplays()).toEqual([
      { id: '1', bounds: retinaBounds, pixelRatio: 2, isPrimary: true },
      { id: '4', bounds: externalBounds, pixelRatio: 1, isPrimary: false },
    ]);
  });

  it('exclude a mirror', () => {
    mac.displays = [
      { id: 1, bounds: retinaBounds, pixelWidth: 3024 },
      { id: 4, bounds: retinaBounds, pixelWidth: 1512, mirroredDisplayId: 1 },
    ];
    expect(mac.platform.windowSystem.listDisplays()).toMatchObject([{ id: '1' }]);
  });

  it('throw with the status of a failed listing', () => {
    mac.functions.CGGetOnlineDisplayList = () => 1002;
    expect(() => mac.platform.windowSystem.listDisplays()).toThrow(
      'CGGetOnlineDisplayList failed with status 1002',
    );
  });
});

describe('listWindows', () => {
  it('reads the title, the application and the bounds', () => {
    const fields = {
      title: '契約書 ✍️.pdf',
      applicationName: 'Aperçu',
      bounds: { x: -700, y: 40, width: 640, height: 480 },
    };
    mac.windows = [{ id: 71, ...fields }];
    expect(mac.platform.windowSystem.listWindows()).toMatchObject([
      { id: '71', isMinimized: false, ...fields },
    ]);
  });

  it('lists the visible windows front to back, then the minimised ones', () => {
    mac.windows = [{ id: 3, state: 'minimized' }, { id: 1 }, { id: 2 }];
    expect(listWindowIds()).toEqual(['1', '2', '3']);
  });

  it.each([
    ['a menu', { layer: 101 }],
    ['a transparent window', { alpha: 0 }],
    ['a title bar accessory', { bounds: { x: 0, y: 0, width: 1512, height: 37 } }],
    ['an overlay of Stage Manager', { applicationName: 'WindowManager' }],
    ['an untitled window that is off screen', { state: 'otherSpace', title: '' }],
    ['a closed window that its application keeps', { state: 'retained' }],
  ])('omits %s', (_description, fields) => {
    mac.windows = [{ id: 1, ...fields }, { id: 2 }];
    expect(listWindowIds()).toEqual(['2']);
  });

  it('lists windows without titles when Screen Recording is denied', () => {
    mac.screenRecording = 'denied';
    mac.windows = [{ id: 1, title: 'Portrait' }];
    expect(mac.platform.windowSystem.listWindows()).toMatchObject([{ id: '1', title: '' }]);
  });
});

describe('findWindow', () => {
  it.each(['minimized', 'otherSpace'])('reports the state %s as minimised', (state) => {
    mac.windows = [{ id: 1 }, { id: 2, state }];
    expect(mac.platform.windowSystem.findWindow('2')).toMatchObject({ id: '2', isMinimized: true });
  });

  it('returns null for a closed window that its application keeps', () => {
    mac.windows = [{ id: 1, state: 'retained' }];
    expect(mac.platform.windowSystem.findWindow('1')).toBeNull();
  });

  it.each(['2', '', 'paint', '-1', '18446744073709551617'])(
    'returns null for the unknown id "%s"',
    (windowId) => {
      mac.windows = [{ id: 1 }];
      expect(mac.platform.windowSystem.findWindow(windowId)).toBeNull();
    },
  );
});

describe('raiseWindow', () => {
  it('restores and raises the window, then activates its application', () => {
    mac.windows = [{ id: 1 }, { id: 2, state: 'minimized' }];
    mac.platform.windowSystem.raiseWindow('2');
    expect(mac.accessibilityCalls).toEqual([
      'application 500 AXHidden kCFBooleanFalse',
      'window 2 AXMinimized kCFBooleanFalse',
      'window 2 AXMain kCFBooleanTrue',
      'window 2 AXRaise',
      'application 500 AXFrontmost kCFBooleanTrue',
    ]);
  });

  it('activates the application of a window on another Space', () => {
    mac.windows = [{ id: 1, state: 'otherSpace' }];
    mac.platform.windowSystem.raiseWindow('1');
    expect(mac.accessibilityCalls).toEqual([
      'application 500 AXHidden kCFBooleanFalse',
      'application 500 AXFrontmost kCFBooleanTrue',
    ]);
  });

  it('does not throw when Accessibility is denied', () => {
    mac.accessibility = 'denied';
    mac.windows = [{ id: 1 }];
    expect(() => mac.platform.windowSystem.raiseWindow('1')).not.toThrow();
  });

  it('ignores a window that has closed', () => {
    mac.platform.windowSystem.raiseWindow('1');
    expect(mac.accessibilityCalls).toEqual([]);
  });
});

describe('getForegroundApplication', () => {
  it('returns the owner of the front application window', () => {
    mac.windows = [
      { id: 1, applicationName: 'Dock', layer: 20 },
      { id: 2, applicationName: 'Preview' },
      { id: 3, applicationName: 'Krita' },
    ];
    expect(mac.platform.windowSystem.getForegroundApplication()).toEqual({
      name: 'Preview',
      isElevated: false,
    });
  });

  it('returns null when no window is visible', () => {
    mac.windows = [{ id: 1, state: 'minimized' }];
    expect(mac.platform.windowSystem.getForegroundApplication()).toBeNull();
  });
});
