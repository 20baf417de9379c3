export { createWindowsCapturer } from './capture/createWindowsCapturer';
export { createWindowsPlatform } from './createWindowsPlatform';
