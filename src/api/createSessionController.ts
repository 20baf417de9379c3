import { MAX_SAMPLE_COUNT, MAX_TEXT_LENGTH, type CryptoProvider } from '@nibwire/protocol';

import { splitIntoChunks } from '@/domain/splitIntoChunks';
import type { AppLifecycle, LifecycleEvent, NetworkMonitor, NetworkState } from '@/services/types';

import { ClientSession, type SessionSettings } from './ClientSession';
import { IDLE_SNAPSHOT, SessionState } from './SessionState';
import type { SessionController, SessionEndReason } from './types';

/** A code point takes up to two UTF-16 code units. */
const MAX_TEXT_CODE_POINT_COUNT = MAX_TEXT_LENGTH / 2;

interface ControllerOptions {
  crypto: CryptoProvider;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
}

export function createSessionController({
  crypto,
  network,
  lifecycle,
}: ControllerOptions): SessionController {
  const state = new SessionState();
  const settings: SessionSettings = {
    preferredLink: 'auto',
    viewport: null,
    frameSink: null,
    lastSourceRevision: 0,
  };
  let session: ClientSession | null = null;
  let networkState: NetworkState | null = null;
  let isInBackground = false;

  function closeSession(): void {
    session?.close();
    session = null;
  }

  function endSession(endReason: SessionEndReason): void {
    closeSession();
    state.updateSnapshot({ state: 'ended', endReason, heldKeys: [] });
  }

  function handleNetworkEvent(current: NetworkState): void {
    const previous = networkState;
    networkState = current;
    if (!previous || !session || isInBackground) return;
    const hasChanged = current.type !== previous.type || current.ipAddress !== previous.ipAddress;
    if (hasChanged) session.supervisor.connect();
    else session.supervisor.getEstablishedLink()?.heartbeat.probeLink();
  }

  function handleLifecycleEvent(event: LifecycleEvent): void {
    if (event === 'blur') {
      session?.releaseInput();
    } else if (event === 'background') {
      isInBackground = true;
      session?.suspend();
    } else if (isInBackground) {
      isInBackground = false;
      session?.supervisor.connect();
    }
  }

  network.subscribe(handleNetworkEvent);
  lifecycle.subscribe(handleLifecycleEvent);

  return {
    events: state.events,
    getSnapshot: () => state.getSnapshot(),

    connect(target) {
      closeSession();
      session = new ClientSession({ crypto, target, settings, state, onEnd: endSession });
      if (!isInBackground) session.supervisor.connect();
      state.updateSnapshot({
        ...IDLE_SNAPSHOT,
        state: 'connecting',
        computerId: target.computerId,
      });
    },
    disconnect() {
      closeSession();
      state.updateSnapshot(IDLE_SNAPSHOT);
    },
    setPreferredLink(preferredLink) {
      settings.preferredLink = preferredLink;
      session?.applyPreferredLink();
    },

    sendPenSamples(message) {
      const link = session?.supervisor.getEstablishedLink();
      for (const samples of splitIntoChunks(message.samples, MAX_SAMPLE_COUNT)) {
        link?.sendMessage('pen', { ...message, samples });
      }
    },
    sendGesture(message) {
      session?.supervisor.getEstablishedLink()?.sendMessage('gesture', message);
    },
    typeText(text) {
      const link = session?.supervisor.getEstablishedLink();
      if (!link) return false;
      for (const codePoints of splitIntoChunks(Array.from(text), MAX_TEXT_CODE_POINT_COUNT)) {
        link.sendMessage('text', { text: codePoints.join('') });
      }
      return true;
    },
    tapKeys: (keys) => session?.tapKeys(keys),
    holdKeys: (keys) => session?.holdKeys(keys) ?? (() => {}),

    listSources() {
      const link = session?.supervisor.getLink();
      return link
        ? link.listSources()
        : Promise.reject(new Error('listSources needs a connection'));
    },
    setSource: (source) => session?.setSource(source),
    setViewport(viewport) {
      settings.viewport = viewport;
      session?.supervisor.getLink()?.sendMessage('viewport:set', viewport);
    },
    setFrameSink(frameSink) {
      settings.frameSink = frameSink;
    },
  };
}
