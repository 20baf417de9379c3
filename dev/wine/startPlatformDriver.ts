import type { DriverTargets } from './driver/createTargets';
import type { FakeLibrary, WineDesktop } from './WineDesktop';
import type { WineProcess } from './WineProcess';

type RemoteObject<Target> = {
  [Name in keyof Target]: Target[Name] extends (...values: infer Arguments) => infer Result
    ? (...values: Arguments) => Promise<Result>
    : never;
};

export type PlatformDriver = { process: WineProcess } & {
  [Name in keyof DriverTargets]: RemoteObject<DriverTargets[Name]>;
};

/** Starts the Windows platform in Windows Node and returns its methods. */
export async function startPlatformDriver(
  desktop: WineDesktop,
  fakeLibraries: FakeLibrary[],
): Promise<PlatformDriver> {
  const command = desktop.createCommand('node.exe', [desktop.getPath('driver')]);
  const process = desktop.startProcess(command, fakeLibraries);
  const { port } = await process.waitForEvent('listening');
  return {
    process,
    platform: createRemoteObject(port, 'platform'),
    pen: createRemoteObject(port, 'pen'),
    touchscreen: createRemoteObject(port, 'touchscreen'),
    keyboard: createRemoteObject(port, 'keyboard'),
    windowSystem: createRemoteObject(port, 'windowSystem'),
    capture: createRemoteObject(port, 'capture'),
    fakeDisplays: createRemoteObject(port, 'fakeDisplays'),
    power: createRemoteObject(port, 'power'),
    startup: createRemoteObject(port, 'startup'),
  };
}

function createRemoteObject<Name extends keyof DriverTargets>(
  port: number,
  targetName: Name,
): RemoteObject<DriverTargets[Name]> {
  return new Proxy({} as RemoteObject<DriverTargets[Name]>, {
    get:
      (_, methodName: string) =>
      (...values: unknown[]) =>
        callMethod(`http://127.0.0.1:${port}/${targetName}/${methodName}`, values),
  });
}

async function callMethod(url: string, values: unknown[]): Promise<unknown> {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(values) });
  const { result, errorMessage } = (await response.json()) as {
    result?: unknown;
    errorMessage?: string;
  };
  if (errorMessage !== undefined) throw new Error(errorMessage);
  return result;
}
