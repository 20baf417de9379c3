export { TestPadScreen as default } from '@/components/settings/testPad/TestPadScreen';
