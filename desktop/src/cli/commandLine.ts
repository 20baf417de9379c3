import { isIP, isIPv4, SocketAddress } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_PORT } from '@nibwire/protocol';
import envPaths from 'env-paths';

import { StartupError } from '../StartupError';

const DEFAULT_ADB_SERVER_PORT = 5037;
const DEFAULT_CONFIGURATION_DIRECTORY = envPaths('nibwire', { suffix: '' }).config;
const MAX_PORT = 65_535;

const OPTIONS = {
  host: { type: 'string' },
  port: { type: 'string' },
  'no-open': { type: 'boolean' },
  'config-dir': { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

export const HELP_TEXT = `Nibwire lets an Android tablet or phone draw on this computer.

Options:
  --host <address>          Listen on one IP address of this computer (default: all)
  --port <number>           Listen on this port; 0 picks a free one (default: ${DEFAULT_PORT})
  --no-open                 Do not open the control page in the browser
  --config-dir <directory>  Keep the paired devices here
                            (default: ${DEFAULT_CONFIGURATION_DIRECTORY})
  -h, --help                Show this help

Environment:
  ANDROID_ADB_SERVER_PORT   Port of your adb server, for USB (default: ${DEFAULT_ADB_SERVER_PORT})`;

export interface CommandLine {
  /** An IP address; undefined listens on every interface. */
  host: string | undefined;
  port: number;
  adbServerPort: number;
  /** Absolute. */
  configurationDirectory: string;
  shouldOpenPage: boolean;
  shouldShowHelp: boolean;
}

type OptionValues = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

/** Throws a StartupError that names the invalid option. */
export function parseCommandLine(args: string[], environment: NodeJS.ProcessEnv): CommandLine {
  const values = parseOptionValues(args);
  const adbServerPortText = environment.ANDROID_ADB_SERVER_PORT;
  return {
    host: values.host === undefined ? undefined : parseHost(values.host),
    port: values.port === undefined ? DEFAULT_PORT : parsePort('--port', values.port),
    adbServerPort: adbServerPortText
      ? parsePort('ANDROID_ADB_SERVER_PORT', adbServerPortText)
      : DEFAULT_ADB_SERVER_PORT,
    // npm runs a script in its workspace, and sets INIT_CWD to the user's working directory.
    configurationDirectory: path.resolve(
      environment.INIT_CWD ?? '',
      parseDirectory(values['config-dir'] ?? DEFAULT_CONFIGURATION_DIRECTORY),
    ),
    shouldOpenPage: !values['no-open'],
    shouldShowHelp: values.help ?? false,
  };
}

function parseOptionValues(args: string[]): OptionValues {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\nUse --help to list the options.`);
  }
}

/** NFKC turns the full-width digits of East Asian keyboards into ASCII. */
function normalizeValue(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

function parseHost(text: string): string {
  const host = normalizeValue(text).replace(/^\[(.*)\]$/, '$1');
  if (host === 'localhost') return '127.0.0.1';
  if (!isIP(host)) {
    throw new StartupError(`--host must be an IP address of this computer, not "${text}".`);
  }
  // The canonical form, in which the OS lists the addresses of its interfaces.
  return new SocketAddress({ address: host, family: isIPv4(host) ? 'ipv4' : 'ipv6' }).address;
}

function parsePort(optionName: string, text: string): number {
  const digits = normalizeValue(text);
  if (!/^\d+$/.test(digits) || Number(digits) > MAX_PORT) {
    throw new StartupError(`${optionName} must be a number from 0 to ${MAX_PORT}, not "${text}".`);
  }
  return Number(digits);
}

function parseDirectory(text: string): string {
  if (text.trim() === '') throw new StartupError('--config-dir must name a directory.');
  return text;
}
