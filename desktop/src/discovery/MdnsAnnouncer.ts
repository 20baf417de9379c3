import { getResponder, type Responder } from '@homebridge/ciao';
import { type HostInfo, MDNS_SERVICE_TYPE } from '@nibwire/protocol';
import type { Logger } from 'pino';

import type { NetworkAddress } from './types';

/** Announces the companion on each interface, with the addresses of that interface. */
export class MdnsAnnouncer {
  private responder: Responder | null = null;
  private pendingUpdate = Promise.resolve();

  constructor(
    private readonly hostInfo: HostInfo,
    private readonly port: number,
    private readonly logger: Logger,
  ) {}

  /** An empty list withdraws the announcement and closes every mDNS socket. */
  setAddresses(addresses: NetworkAddress[]): Promise<void> {
    this.pendingUpdate = this.pendingUpdate
      .then(() => this.stopResponder())
      .then(() => this.startResponder(addresses))
      .catch((error: unknown) => this.logger.warn({ err: error }, 'mDNS announcement failed'));
    return this.pendingUpdate;
  }

  private async stopResponder(): Promise<void> {
    const { responder } = this;
    this.responder = null;
    await responder?.shutdown();
  }

  private async startResponder(addresses: NetworkAddress[]): Promise<void> {
    if (addresses.length === 0) return;
    // ciao's own interface list comes from the output of `arp` and `ip`, and omits VLANs and
    // interfaces without recent traffic.
    const interfaceNames = new Set(addresses.map(({ interfaceName }) => interfaceName));
    this.responder = getResponder({ interface: [...interfaceNames] });
    const service = this.responder.createService({
      // A computer's name can contain dots or exceed a DNS label, so only the TXT record has it.
      name: `nibwire-${this.hostInfo.hostId}`,
      type: MDNS_SERVICE_TYPE,
      port: this.port,
      txt: this.hostInfo,
      restrictedAddresses: addresses.map(({ address }) => address),
    });
    await service.advertise();
  }
}
