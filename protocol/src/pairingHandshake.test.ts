import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { createFixedCrypto } from '../../dev/testing/nodeCrypto';
import { acceptPairing, initiatePairing } from './pairingHandshake';

const HOST_ID = '11111111-1111-4111-8111-111111111111';
const REQUEST =
  'a4e09292b651c278b9772c569f5fa9bb13d906b46ab68c9df9dc2b4409f8a20972cd6e8422c407fb6d098690f1130b7ded7ec2f7f5e1d30bd9d521f015363793';
const RESPONSE =
  'ce8d3ad1ccb633ec7b70c17814a5c76ecd029685050d344745ba05870e587d594831b9fe1e8a1bd549b930242d945085';

const initiateAsApp = (hostId = HOST_ID) => initiatePairing(createFixedCrypto(1), hostId);
const acceptAsCompanion = (request = hexToBytes(REQUEST)) =>
  acceptPairing(createFixedCrypto(2), HOST_ID, request);

describe('initiatePairing', () => {
  it('writes the request', () => {
    expect(bytesToHex(initiateAsApp().request)).toBe(REQUEST);
  });

  it('derives the code from the response', () => {
    expect(initiateAsApp().readResponse(hexToBytes(RESPONSE)).code).toBe('412458');
  });

  it('rejects the response of another computer', () => {
    const { readResponse } = initiateAsApp('33333333-3333-4333-8333-333333333333');
    expect(() => readResponse(hexToBytes(RESPONSE))).toThrow('unable to authenticate');
  });
});

describe('acceptPairing', () => {
  it('writes the response', () => {
    expect(bytesToHex(acceptAsCompanion().response)).toBe(RESPONSE);
  });

  it('derives the code from the nonce that the request committed to', () => {
    expect(acceptAsCompanion().deriveCode(new Uint8Array(32).fill(1))).toBe('412458');
  });

  it('derives no code from another nonce', () => {
    expect(acceptAsCompanion().deriveCode(new Uint8Array(32).fill(9))).toBeNull();
  });

  it('rejects a low-order public key', () => {
    expect(() => acceptAsCompanion(new Uint8Array(64))).toThrow('invalid private or public key');
  });
});
