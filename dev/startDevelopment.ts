// `npm run dev`: two fake computers on loopback, and the app's browser preview.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { pino } from 'pino';
import { PinoPretty } from 'pino-pretty';

import { StartupError } from '../desktop/src/StartupError';
import { startFakeComputer } from './fakeComputer/startFakeComputer';

const PREVIEW_PORT = 8081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

// The default port stays free for the real companion.
const COMPUTERS = [
  { name: 'Studio PC', os: 'windows', port: 41745 },
  { name: 'Design MacBook', os: 'mac', port: 41746 },
] as const;

async function startDevelopment(): Promise<void> {
  const logStream = PinoPretty({ singleLine: true });
  const computers = await Promise.all(
    COMPUTERS.map((computer) =>
      startFakeComputer({
        ...computer,
        configurationDirectory: join(__dirname, '.state', computer.os),
        additionalOrigins: [PREVIEW_URL, `http://127.0.0.1:${PREVIEW_PORT}`],
        logger: pino({ base: { name: computer.name } }, logStream),
      }),
    ),
  );

  const expoArguments = ['start', '--localhost', '--port', String(PREVIEW_PORT)];
  const bundler = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_COMPANION_PORTS: COMPUTERS.map(({ port }) => port).join(),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => bundler.kill(signal));

  console.log(`\nNibwire preview: ${PREVIEW_URL} (the first load takes about a minute)`);
  console.log('Other states: add ?scenario=empty, ?scenario=offline or ?scenario=usb');
  console.log('Press Ctrl+C to stop.\n');

  await once(bundler, 'exit');
  await Promise.all(computers.map((computer) => computer.close()));
  process.exitCode = bundler.exitCode ?? 0;
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
