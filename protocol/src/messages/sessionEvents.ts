import type { ChannelMessage } from '../SecureChannel';
import { emptyPayloadSchema } from './fields';
import {
  gestureMessageSchema,
  keyMessageSchema,
  penMessageSchema,
  textMessageSchema,
} from './input';
import {
  companionStatusSchema,
  pingMessageSchema,
  sessionEndMessageSchema,
  sessionStartMessageSchema,
} from './session';
import {
  activeSourceSchema,
  setSourceMessageSchema,
  sourceClosedMessageSchema,
  sourceListSchema,
} from './sources';
import { frameAckMessageSchema, frameMessageSchema, viewportSchema } from './stream';

/** Encrypted session events from the app. */
export const appSessionEvents = {
  'session:start': sessionStartMessageSchema,
  'session:end': sessionEndMessageSchema,
  pen: penMessageSchema,
  gesture: gestureMessageSchema,
  key: keyMessageSchema,
  text: textMessageSchema,
  'sources:get': emptyPayloadSchema,
  'source:set': setSourceMessageSchema,
  'viewport:set': viewportSchema,
  'frame:ack': frameAckMessageSchema,
  ping: pingMessageSchema,
};
export type AppSessionMessage = ChannelMessage<typeof appSessionEvents>;

/** Encrypted session events from the companion. */
export const companionSessionEvents = {
  'session:end': sessionEndMessageSchema,
  /** null when the OS failed to list its displays or windows. */
  sources: sourceListSchema.nullable(),
  'source:changed': activeSourceSchema,
  'source:closed': sourceClosedMessageSchema,
  frame: frameMessageSchema,
  'companion:status': companionStatusSchema,
  pong: pingMessageSchema,
};
export type CompanionSessionMessage = ChannelMessage<typeof companionSessionEvents>;
