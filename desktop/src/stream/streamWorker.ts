import { createScreenCapturer } from '../platform/selectPlatform';
import { createFrameStream } from './createFrameStream';
import { serveFrameStream } from './serveFrameStream';

serveFrameStream(createFrameStream(createScreenCapturer));
