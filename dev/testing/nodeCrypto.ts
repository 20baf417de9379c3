import crypto from 'node:crypto';

import { createNodeCryptoProvider } from '@nibwire/protocol';

export const nodeCrypto = createNodeCryptoProvider(crypto);
