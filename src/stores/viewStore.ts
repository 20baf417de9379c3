import type { ActiveSource, Rectangle } from '@nibwire/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyZoomGesture,
  FIT_ZOOM,
  getSourceBounds,
  type ViewLayout,
  type Zoom,
} from '@/domain/viewport';
import type { ViewGesture } from '@/input/types';
import type { PresentedFrame } from '@/stream/types';

/** What one Canvas displays. It changes with every frame, so components select only the zoom. */
interface ViewState {
  layout: ViewLayout;
  source: ActiveSource | null;
  frame: PresentedFrame | null;
  zoom: Zoom;
  /** Two fingers zoom this view instead of the application on the computer. */
  isZoomEnabled: boolean;
  /** null unless a zoom gesture is in progress. */
  gestureStartZoom: Zoom | null;
  /** Another source starts fitted; a resized one keeps its zoom. */
  setSource: (source: ActiveSource) => void;
  setZoomEnabled: (isZoomEnabled: boolean) => void;
  applyGesture: (gesture: ViewGesture) => void;
  resetZoom: () => void;
}

export type ViewStore = StoreApi<ViewState>;

export function createViewStore(initialLayout: ViewLayout): ViewStore {
  return createStore((set, get) => ({
    layout: initialLayout,
    source: null,
    frame: null,
    zoom: FIT_ZOOM,
    isZoomEnabled: false,
    gestureStartZoom: null,

    setSource(source) {
      const { kind, targetId } = source.source;
      const previous = get().source?.source;
      const isSameTarget = kind === previous?.kind && targetId === previous.targetId;
      set(isSameTarget ? { source } : { source, zoom: FIT_ZOOM, gestureStartZoom: null });
    },

    setZoomEnabled: (isZoomEnabled) => set({ isZoomEnabled }),

    applyGesture(gesture) {
      const { layout, source, zoom, gestureStartZoom } = get();
      if (gesture.phase === 'begin') return set({ gestureStartZoom: zoom });
      if (!source || !gestureStartZoom) return;
      set({
        zoom: applyZoomGesture(layout.fitArea, source, gestureStartZoom, gesture),
        gestureStartZoom: gesture.phase === 'end' ? null : gestureStartZoom,
      });
    },

    resetZoom: () => set({ zoom: FIT_ZOOM }),
  }));
}

/** The whole source in view coordinates; null while the picture is of another source or size. */
export function selectSourceBounds({ layout, source, frame, zoom }: ViewState): Rectangle | null {
  if (!source || source.sourceRevision !== frame?.sourceRevision) return null;
  return getSourceBounds(layout.fitArea, source, zoom);
}
