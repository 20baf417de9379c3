import { cp, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { spawnDesktopProcess, startDesktopProcess } from '../../dev/desktop/startDesktopProcess';
import { waitUntil } from '../../dev/testing/waitUntil';
import { XorgDesktop } from '../../dev/xorg/XorgDesktop';
import { test as baseTest } from '../support/desktopProcess';

// An empty /dev hides /dev/uinput, so the companion can send no input to the machine's own desktop.
const WITHOUT_UINPUT = [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  'mount -t tmpfs tmpfs /dev && touch /dev/null && exec "$@"',
  'sh',
];

let desktop;
let bundleDirectory;
let launcherDirectory;

const test = baseTest.extend({
  startBundle: ({ stopAfterTest }, provide) =>
    provide((options) => stopAfterTest(startDesktopProcess(createProcessOptions(options)))),

  runBundle: ({ stopAfterTest }, provide) =>
    provide(async (options) => {
      const companion = await stopAfterTest(spawnDesktopProcess(createProcessOptions(options)));
      return { exitCode: await companion.waitForExit(), output: companion.readOutput() };
    }),
});

function createProcessOptions(options) {
  return {
    command: [
      ...WITHOUT_UINPUT,
      'env',
      `--chdir=${bundleDirectory}`,
      `PATH=${launcherDirectory}`,
      process.execPath,
      '.',
    ],
    environment: desktop.environment,
    ...options,
  };
}

function waitForOpenedUrl() {
  return waitUntil(() =>
    readFile(path.join(launcherDirectory, 'xdg-open.url'), 'utf8').catch(() => null),
  );
}

test.beforeAll(async () => {
  desktop = await XorgDesktop.start();
  bundleDirectory = path.join(desktop.homeDirectory, 'Nibwire copy');
  await cp(path.join(__dirname, '../../dist/desktop'), bundleDirectory, { recursive: true });
});

test.afterAll(() => desktop.stop());

// The browser launcher records its URL and opens nothing.
test.beforeEach(async () => {
  launcherDirectory = await mkdtemp(path.join(desktop.homeDirectory, 'launcher-'));
  const script = '#!/bin/sh\nprintf %s "$1" > "$0.url"';
  await writeFile(path.join(launcherDirectory, 'xdg-open'), script, { mode: 0o755 });
});

test.describe('start', () => {
  test('streams the screen to a paired device', async ({ startBundle, connectDevice }) => {
    const controller = await connectDevice(await startBundle());
    const frameMessages = [];
    controller.setFrameSink({
      handleFrameMessage: async (message) => void frameMessages.push(message),
    });

    controller.setViewport({
      width: 960,
      height: 540,
      region: { x: 0, y: 0, width: 1, height: 1 },
    });

    await expect.poll(() => frameMessages.length).toBeGreaterThan(0);
  });

  test('forwards the port of a USB device', async ({ startBundle }) => {
    const { adbServer, port } = await startBundle();

    adbServer.plugDevice({ serial: 'A1', model: 'Pixel_9', state: 'device' });

    await expect.poll(() => adbServer.listReversePorts('A1')).toEqual([`tcp:41735;tcp:${port}`]);
  });

  test('keeps its identity after it was killed', async ({ startBundle }) => {
    const { pid, waitForExit, configurationDirectory, hostInfo } = await startBundle();
    process.kill(pid, 'SIGKILL');
    await waitForExit();

    const companion = await startBundle({ configurationDirectory });

    expect(companion.hostInfo.hostId).toBe(hostInfo.hostId);
  });

  test('runs one of several instances that start together', async ({ stopAfterTest }) => {
    const configurationDirectory = await mkdtemp(path.join(desktop.homeDirectory, 'shared-'));
    const options = createProcessOptions({ configurationDirectory });

    const instances = await Promise.all(
      Array.from({ length: 3 }, () => stopAfterTest(spawnDesktopProcess(options))),
    );

    const readStatus = ({ readOutput }) => /Nibwire is (.*running)/.exec(readOutput())?.[1];
    await expect
      .poll(() => instances.map(readStatus).sort())
      .toEqual(['already running', 'already running', 'running']);
  });
});

test.describe('control page', () => {
  test('opens in the browser', async ({ startBundle, page }) => {
    await startBundle({ shouldOpenPage: true });

    await page.goto(await waitForOpenedUrl());

    await expect(page.getByText('No devices yet')).toBeVisible();
  });

  test('opens from the printed address with --no-open', async ({ startBundle, page }) => {
    const companion = await startBundle();

    await page.goto(/Control page: (\S+)/.exec(companion.readOutput())[1]);

    await expect(page.getByText('No devices yet')).toBeVisible();
  });

  test('is reopened by a second instance', async ({ startBundle, runBundle, page }) => {
    const { configurationDirectory } = await startBundle();

    await runBundle({ configurationDirectory, shouldOpenPage: true });

    await page.goto(await waitForOpenedUrl());
    await expect(page.getByText('No devices yet')).toBeVisible();
  });

  test('has its token in neither the output nor the browser command', async ({ startBundle }) => {
    const { access, readOutput } = await startBundle({ shouldOpenPage: true });

    expect((await waitForOpenedUrl()) + readOutput()).not.toContain(access.token);
  });

  test('has its token in files that only their owner can read', async ({ startBundle }) => {
    const { configurationDirectory } = await startBundle();

    for (const fileName of ['instance.json', 'control-page.html']) {
      expect((await stat(path.join(configurationDirectory, fileName))).mode & 0o777).toBe(0o600);
    }
  });

  test('exits on Quit and leaves only the configuration', async ({ startBundle, page }) => {
    const companion = await startBundle();
    await page.goto(companion.controlPageUrl);
    await page.getByRole('button', { name: 'Quit' }).click();

    await page.getByRole('dialog').getByRole('button', { name: 'Quit' }).click();

    expect(await companion.waitForExit()).toBe(0);
    expect(await readdir(companion.configurationDirectory)).toEqual(['configuration.json']);
  });
});

test.describe('messages', () => {
  test('lists the options for --help', async ({ runBundle }) => {
    expect(await runBundle({ args: ['--help'] })).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/--host.*--port.*--no-open.*--config-dir/s),
    });
  });

  test('names an unknown option', async ({ runBundle }) => {
    expect(await runBundle({ args: ['--prot'] })).toEqual({
      exitCode: 1,
      output: "Unknown option '--prot'\nUse --help to list the options.\n",
    });
  });

  test('names a port that is in use', async ({ startBundle, runBundle }) => {
    const { port } = await startBundle();

    expect(await runBundle({ args: ['--port', `${port}`] })).toEqual({
      exitCode: 1,
      output: `Port ${port} is in use. Close the program that uses it, or choose another with --port.\n`,
    });
  });

  test('says that another instance is running', async ({ startBundle, runBundle }) => {
    const { configurationDirectory } = await startBundle();

    expect(await runBundle({ configurationDirectory, shouldOpenPage: true })).toEqual({
      exitCode: 0,
      output: expect.stringContaining('Nibwire is already running. Opening its control page.'),
    });
  });

  test('names a corrupt configuration file and does not overwrite it', async ({ runBundle }) => {
    const filePath = path.join(desktop.homeDirectory, 'configuration.json');
    await writeFile(filePath, '{"pairedDevices": [');

    expect(await runBundle({ configurationDirectory: desktop.homeDirectory })).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`${filePath} is damaged.`),
    });
    expect(await readFile(filePath, 'utf8')).toBe('{"pairedDevices": [');
  });

  test('gives the cause and the fix when uinput is not writable', async ({ startBundle }) => {
    const companion = await startBundle();

    expect(companion.readOutput()).toMatch(/cannot write to \/dev\/uinput.*sudo modprobe uinput/s);
  });

  test('says that it could not open a browser, and keeps running', async ({ startBundle }) => {
    await rm(path.join(launcherDirectory, 'xdg-open'));

    const companion = await startBundle({ shouldOpenPage: true });

    await expect.poll(companion.readOutput).toContain('Could not open your browser');
    expect((await companion.getState()).pairedDevices).toEqual([]);
  });
});
