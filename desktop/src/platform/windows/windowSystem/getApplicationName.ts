import path from 'node:path';

import { readFileDescription } from './readFileDescription';

/** Owns the windows of all UWP applications, whose titles end in " - " and their name. */
const UWP_HOST_FILE_NAME = 'applicationframehost.exe';

const namesByExecutablePath = new Map<string, string>();

/** Returns the name that Task Manager shows: "Microsoft Word" for WINWORD.EXE. */
export function getApplicationName(executablePath: string | null, windowTitle: string): string {
  if (!executablePath || path.win32.basename(executablePath).toLowerCase() === UWP_HOST_FILE_NAME) {
    // Windows puts a left-to-right mark before the hyphen.
    return windowTitle.replace(/^.* \u200e?- /, '');
  }
  const name = namesByExecutablePath.get(executablePath) ?? readApplicationName(executablePath);
  namesByExecutablePath.set(executablePath, name);
  return name;
}

function readApplicationName(executablePath: string): string {
  const name = readFileDescription(executablePath)?.trim() || path.win32.basename(executablePath);
  return name.replace(/\.exe$/i, '');
}
