import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, openSync } from 'node:fs';

export type Command = [program: string, ...args: string[]];

/**
 * Appends stdout and stderr to `outputPath`, because Node under Wine cannot write to a pipe.
 * `environment` is added to the environment of this process.
 */
export function spawnWithOutputFile(
  [program, ...args]: Command,
  environment: Record<string, string>,
  outputPath: string,
): ChildProcess {
  const outputDescriptor = openSync(outputPath, 'a');
  const child = spawn(program, args, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', outputDescriptor, outputDescriptor],
  });
  closeSync(outputDescriptor);
  return child;
}
