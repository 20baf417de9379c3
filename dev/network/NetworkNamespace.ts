import { type ChildProcessWithoutNullStreams, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import type { Command } from '../desktop/spawnWithOutputFile';

/** Keeps a namespace alive until its standard input closes, which includes the exit of the test. */
const HOLDER_COMMAND = ['sh', '-c', 'ip link set lo up && echo ready && exec cat'];

/** A Linux network namespace with no route to the machine's own networks. It needs no root. */
export class NetworkNamespace {
  private constructor(private readonly holder: ChildProcessWithoutNullStreams) {}

  static create(): Promise<NetworkNamespace> {
    return NetworkNamespace.startHolder(['unshare', '--map-root-user', '--net', ...HOLDER_COMMAND]);
  }

  private static async startHolder([program, ...args]: Command): Promise<NetworkNamespace> {
    const holder = spawn(program, args);
    holder.stderr.pipe(process.stderr);
    await Promise.race([once(holder.stdout, 'data'), once(holder, 'exit')]);
    if (holder.exitCode !== null) throw new Error(`${program} exited with code ${holder.exitCode}`);
    return new NetworkNamespace(holder);
  }

  /** Connects a new namespace to `interfaceName` of this one. Both addresses are in one /24. */
  async addPeer(
    interfaceName: string,
    address: string,
    peerAddress: string,
  ): Promise<NetworkNamespace> {
    const peer = await NetworkNamespace.startHolder(
      this.wrapCommand(['unshare', '--net', ...HOLDER_COMMAND]),
    );
    this.runIp(`link add ${interfaceName} type veth peer name uplink netns ${peer.holder.pid}`);
    peer.enableInterface('uplink', peerAddress);
    this.enableInterface(interfaceName, address);
    return peer;
  }

  /** Returns the command that runs `command` in this namespace. */
  wrapCommand(command: string[]): Command {
    return [
      'nsenter',
      `--target=${this.holder.pid}`,
      '--user',
      '--net',
      '--preserve-credentials',
      ...command,
    ];
  }

  runIp(argumentLine: string): void {
    this.runCommand(['ip', ...argumentLine.split(' ')]);
  }

  /** Returns the command's standard output. */
  runCommand(command: string[]): string {
    const [program, ...args] = this.wrapCommand(command);
    return execFileSync(program, args, { encoding: 'utf8' });
  }

  close(): void {
    this.holder.stdin.end();
  }

  private enableInterface(interfaceName: string, address: string): void {
    this.runIp(`address add ${address}/24 dev ${interfaceName}`);
    this.runIp(`link set ${interfaceName} up`);
  }
}
