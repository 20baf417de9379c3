import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { createFixedCrypto } from '../../dev/testing/nodeCrypto';
import { acceptSession, initiateSession } from './sessionHandshake';

const CREDENTIALS = {
  hostId: '11111111-1111-4111-8111-111111111111',
  deviceId: '22222222-2222-4222-8222-222222222222',
  pairKey: new Uint8Array(32).fill(3),
};
const OTHER_ID = '33333333-3333-4333-8333-333333333333';
const PROOF = 'pOCSkrZRwni5dyxWn1+puxPZBrRqtoyd+dwrRAn4ogmBaXx3/Awhfd3dCE+gMTEh';
const RESPONSE =
  'ce8d3ad1ccb633ec7b70c17814a5c76ecd029685050d344745ba05870e587d59586f2cc32dc548756f21cb7cebfeba8d';
const SHIFT_DOWN =
  '63ec7c911957ce498c410b995f0f1f79ce78590fe132043f20802193810d1907052405257dfe4cc2';
const PONG = '7dcfece8a8d5d70c261321aa1fde455700ac663ae4bf9c86b43bbb92';

const initiateAsApp = () => initiateSession(createFixedCrypto(1), CREDENTIALS);
const acceptAsCompanion = (overrides = {}) =>
  acceptSession(createFixedCrypto(2), { ...CREDENTIALS, ...overrides }, PROOF);

describe('initiateSession', () => {
  it('writes the proof', () => {
    expect(initiateAsApp().auth.proof).toBe(PROOF);
  });

  it('encrypts a message', () => {
    const channel = initiateAsApp().readResponse(hexToBytes(RESPONSE));
    const ciphertext = channel.encryptMessage('key', { action: 'down', code: 'Shift' });
    expect(bytesToHex(ciphertext)).toBe(SHIFT_DOWN);
  });

  it('decrypts a message', () => {
    const channel = initiateAsApp().readResponse(hexToBytes(RESPONSE));
    expect(channel.decryptMessage('pong', hexToBytes(PONG)).payload).toEqual({ timestamp: 7 });
  });

  it('rejects a response that was recorded in another handshake', () => {
    const { readResponse } = initiateSession(createFixedCrypto(9), CREDENTIALS);
    expect(() => readResponse(hexToBytes(RESPONSE))).toThrow('unable to authenticate');
  });
});

describe('acceptSession', () => {
  it('writes the response', () => {
    expect(bytesToHex(acceptAsCompanion().response)).toBe(RESPONSE);
  });

  it('decrypts a message', () => {
    const { payload } = acceptAsCompanion().channel.decryptMessage('key', hexToBytes(SHIFT_DOWN));
    expect(payload).toEqual({ action: 'down', code: 'Shift' });
  });

  it.each([
    ['pairKey', new Uint8Array(32)],
    ['hostId', OTHER_ID],
    ['deviceId', OTHER_ID],
  ])('rejects a proof that was made with another %s', (field, value) => {
    expect(acceptAsCompanion({ [field]: value })).toBeNull();
  });

  it('rejects a message that is sent twice', () => {
    const { channel } = acceptAsCompanion();
    channel.decryptMessage('key', hexToBytes(SHIFT_DOWN));
    expect(() => channel.decryptMessage('key', hexToBytes(SHIFT_DOWN))).toThrow(
      'unable to authenticate',
    );
  });

  it('rejects a message under another event name', () => {
    const { channel } = acceptAsCompanion();
    expect(() => channel.decryptMessage('sources:get', hexToBytes(SHIFT_DOWN))).toThrow(
      'unable to authenticate',
    );
  });
});
