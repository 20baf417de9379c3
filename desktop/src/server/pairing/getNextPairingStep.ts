/**
 * - `awaitingReveal`: the handshake is done; the code is not known yet.
 * - `comparing`: both ends show the code.
 * - `confirmed`: the device has confirmed; the computer has not allowed yet.
 * - `allowed`: the computer has allowed; the device has not confirmed yet.
 * - `approved`: both have.
 */
export type PairingStep = 'awaitingReveal' | 'comparing' | 'confirmed' | 'allowed' | 'approved';
export type PairingAction = 'reveal' | 'confirm' | 'allow';

const TRANSITIONS: Record<PairingStep, Partial<Record<PairingAction, PairingStep>>> = {
  awaitingReveal: { reveal: 'comparing' },
  comparing: { confirm: 'confirmed', allow: 'allowed' },
  confirmed: { allow: 'approved' },
  allowed: { confirm: 'approved' },
  approved: {},
};

/** Returns null when `action` is invalid in `step`. A closed connection ends any step. */
export function getNextPairingStep(step: PairingStep, action: PairingAction): PairingStep | null {
  return TRANSITIONS[step][action] ?? null;
}
