export { PairingScreen as default } from '@/components/pairing/PairingScreen';
