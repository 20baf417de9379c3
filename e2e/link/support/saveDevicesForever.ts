// A child process that pairs devices without pause, and prints each id once it is saved.

import { writeSync } from 'node:fs';

import { ConfigurationStore } from '../../../desktop/src/configuration/ConfigurationStore';

const store = new ConfigurationStore(String(process.argv[2]));
for (;;) writeSync(process.stdout.fd, `${store.addDevice('Tablet').deviceId}\n`);
