import { pathToFileURL } from 'node:url';

import { getRedirectFilePath } from '../control/instance';
import { PERMISSION_HELP } from '../control/permissionHelp';
import type { ControlState } from '../control/types';
import type { PermissionState } from '../platform/types';
import type { CommandLine } from './commandLine';

export function formatStartMessage(state: ControlState, commandLine: CommandLine): string {
  return [
    `Nibwire is running as "${state.hostInfo.name}" on port ${state.port}. Press Ctrl+C to quit.`,
    ...state.addresses.map(({ interfaceName, address }) => `  ${interfaceName}: ${address}`),
    formatPageLocation(commandLine),
    ...state.permissions.filter(({ isGranted }) => !isGranted).map(formatMissingPermission),
  ].join('\n');
}

export function formatAlreadyRunningMessage(commandLine: CommandLine): string {
  return [
    `Nibwire is already running.${commandLine.shouldOpenPage ? ' Opening its control page.' : ''}`,
    'To start it with other options, quit it first.',
    formatPageLocation(commandLine),
  ].join('\n');
}

function formatPageLocation({ configurationDirectory }: CommandLine): string {
  return `Control page: ${pathToFileURL(getRedirectFilePath(configurationDirectory)).href}`;
}

function formatMissingPermission({ permission }: PermissionState): string {
  const { title, purpose, fix, commands } = PERMISSION_HELP[permission];
  return [
    `\nMissing permission: ${title}. ${purpose}.`,
    fix,
    ...commands.map((command) => `  ${command}`),
  ].join('\n');
}
