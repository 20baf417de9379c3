import { type CiaoService, getResponder, type Responder } from '@homebridge/ciao';
import { type HostInfo, MDNS_SERVICE_TYPE } from '@nibwire/protocol';
import type { Logger } from 'pino';

import type { NetworkAddress } from './types';

/** Announces the companion on each interface, with the addresses of that interface. */
export class MdnsAnnouncer {
  private announcement: { responder: Responder; service: CiaoService } | null = null;
  private pendingUpdate = Promise.resolve();

  constructor(
    private readonly hostInfo: HostInfo,
    private readonly port: number,
    private readonly logger: Logger,
  ) {}

  /** An empty list withdraws the announcement and closes every mDNS socket. */
  setAddresses(addresses: NetworkAddress[]): Promise<void> {
    this.pendingUpdate = this.pendingUpdate
      .then(() => this.stopAnnouncement())
      .then(() => this.startAnnouncement(addresses))
      .catch((error: unknown) => this.logFailure(error));
    return this.pendingUpdate;
  }

  private async stopAnnouncement(): Promise<void> {
    if (!this.announcement) return;
    const { responder, service } = this.announcement;
    this.announcement = null;
    // `shutdown` alone rejects, with its sockets open, when the goodbye's interface is gone.
    await service.destroy();
    await responder.shutdown();
  }

  private startAnnouncement(addresses: NetworkAddress[]): void {
    if (addresses.length === 0) return;
    // ciao's own interface list comes from the output of `arp` and `ip`, and omits VLANs and
    // interfaces without recent traffic.
    const interfaceNames = new Set(addresses.map(({ interfaceName }) => interfaceName));
    const responder = getResponder({ interface: [...interfaceNames] });
    const service = responder.createService({
      // A computer's name can contain dots or exceed a DNS label, so only the TXT record has it.
      name: `nibwire-${this.hostInfo.hostId}`,
      type: MDNS_SERVICE_TYPE,
      port: this.port,
      txt: this.hostInfo,
      restrictedAddresses: addresses.map(({ address }) => address),
    });
    this.announcement = { responder, service };
    // Not awaited: it stays pending for as long as its probes cannot be sent.
    service.advertise().catch((error: unknown) => this.logFailure(error));
  }

  private logFailure(error: unknown): void {
    this.logger.warn({ err: error }, 'mDNS announcement failed');
  }
}
