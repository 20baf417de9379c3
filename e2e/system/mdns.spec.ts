import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import { createSourceCommand, spawnDesktopProcess } from '../../dev/desktop/startDesktopProcess';
import { NetworkNamespace } from '../../dev/network/NetworkNamespace';
import { waitUntil } from '../../dev/testing/waitUntil';
import { FAKE_PLATFORM_COMMAND, test } from '../support/desktopProcess';

const CLIENT_COMMAND = createSourceCommand(require.resolve('../../dev/network/mdnsClientMain'));
const START_TIMEOUT_MS = 60_000;

let computer;
let cleanups;

test.beforeEach(async () => {
  cleanups = [];
  computer = await NetworkNamespace.create();
  cleanups.push(() => computer.close());
});

test.afterEach(async () => {
  for (const runCleanup of cleanups.reverse()) await runCleanup();
});

/** Gives the computer the address `<subnet>.1`, and starts an mDNS client at `<subnet>.2`. */
async function addNetwork(interfaceName, subnet) {
  const device = await computer.addPeer(interfaceName, `${subnet}.1`, `${subnet}.2`);
  const [program, ...args] = device.wrapCommand([...CLIENT_COMMAND, `${subnet}.2`]);
  const client = spawn(program, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  cleanups.push(
    () => device.close(),
    () => client.kill(),
  );

  const records = [];
  createInterface(client.stdout).on('line', (line) => records.push(JSON.parse(line)));
  const findRecord = (type) => records.findLast((record) => record.type === type);
  await waitUntil(() => findRecord('ready'), START_TIMEOUT_MS);
  return { device, findRecord, getAddress: () => findRecord('A')?.data };
}

async function startCompanion(host = '::', environment = {}) {
  const companion = await spawnDesktopProcess({
    command: computer.wrapCommand(FAKE_PLATFORM_COMMAND),
    args: ['--host', host, '--port', '4000'],
    environment,
  });
  cleanups.push(() => companion.stop());
  await waitUntil(() => companion.readOutput().includes('Nibwire is running'), START_TIMEOUT_MS);
  return companion;
}

test('announces the host information in the TXT record', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');

  await startCompanion('::', { COMPUTER_NAME: 'Dr. 李の MacBook 🎨' });

  await expect
    .poll(() => wifi.findRecord('TXT')?.data)
    .toEqual([
      expect.stringMatching(/^hostId=[\da-f-]{36}$/),
      'name=Dr. 李の MacBook 🎨',
      'os=windows',
      'protocolVersion=1',
    ]);
});

test('responds to a query', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');

  await startCompanion();

  // An unsolicited announcement has the SRV record in its answer section.
  await expect.poll(() => wifi.findRecord('SRV')?.isAdditional).toBe(true);
});

test('answers /info at the announced address and port', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  await startCompanion();
  const url = `http://${await waitUntil(wifi.getAddress)}:${wifi.findRecord('SRV').data.port}/info`;

  const script = 'fetch(process.argv[1]).then((response) => response.text()).then(console.log)';
  const body = wifi.device.runCommand([process.execPath, '--eval', script, url]);

  expect(JSON.parse(body).name).toBe('Studio PC');
});

test('offers each network the address of its interface', async () => {
  const networks = [
    await addNetwork('wlan0', '10.0.1'),
    await addNetwork('eth0', '10.0.2'),
    await addNetwork('vpn0', '10.0.3'),
  ];

  await startCompanion();

  await expect
    .poll(() => networks.map((network) => network.getAddress()))
    .toEqual(['10.0.1.1', '10.0.2.1', '10.0.3.1']);
});

test('announces on an interface that appears later', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  await startCompanion();
  await waitUntil(wifi.getAddress);

  const tethering = await addNetwork('usb0', '10.0.2');

  await expect.poll(tethering.getAddress).toBe('10.0.2.1');
});

test('announces on the next network after its only interface was removed', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  await startCompanion();
  await waitUntil(wifi.getAddress);

  computer.runIp('link delete wlan0');
  const ethernet = await addNetwork('eth0', '10.0.2');

  await expect.poll(ethernet.getAddress).toBe('10.0.2.1');
});

test('announces the new address of an interface', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  await startCompanion();
  await waitUntil(wifi.getAddress);

  computer.runIp('address delete 10.0.1.1/24 dev wlan0');
  computer.runIp('address add 10.0.1.77/24 dev wlan0');

  await expect.poll(wifi.getAddress).toBe('10.0.1.77');
});

test('withdraws the announcement when it quits', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  const companion = await startCompanion();
  await waitUntil(wifi.getAddress);

  process.kill(companion.pid, 'SIGINT');

  await expect.poll(() => wifi.findRecord('SRV').ttl).toBe(0);
});

test('announces only on the network of --host', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  const ethernet = await addNetwork('eth0', '10.0.2');

  const companion = await startCompanion('10.0.2.1');

  // Between the announcement and its withdrawal, the companion has sent everything it ever sends.
  await expect.poll(ethernet.getAddress).toBe('10.0.2.1');
  process.kill(companion.pid, 'SIGINT');
  await companion.waitForExit();
  expect(wifi.findRecord('PTR')).toBeUndefined();
});

test('opens no UDP socket when --host is loopback', async () => {
  const wifi = await addNetwork('wlan0', '10.0.1');
  const { pid } = await startCompanion('127.0.0.1');

  // A companion that starts later has announced itself, so the first had the time to do so.
  await startCompanion('10.0.1.1');
  await waitUntil(wifi.getAddress);

  const socketList = computer.runCommand(['ss', '--udp', '--all', '--processes']);
  expect(socketList).toContain('pid=');
  expect(socketList).not.toContain(`pid=${pid},`);
});
