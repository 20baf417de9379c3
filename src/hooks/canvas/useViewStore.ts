import type { Rectangle, Size } from '@nibwire/protocol';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getViewport } from '@/domain/viewport';
import { useServices, useStores } from '@/hooks/useStores';
import { createViewStore, type ViewStore } from '@/stores/viewStore';
import { FrameCompositor } from '@/stream/FrameCompositor';

/** Creates the view's store and connects it to the session: source and frames in, viewport out. */
export function useViewStore(viewSize: Size, fitArea: Rectangle): ViewStore {
  const { scale: pixelRatio } = useWindowDimensions();
  const [viewStore] = useState(() => createViewStore({ viewSize, fitArea, pixelRatio }));

  useEffect(() => {
    viewStore.setState({ layout: { viewSize, fitArea, pixelRatio } });
  }, [viewStore, viewSize, fitArea, pixelRatio]);

  useSessionSource(viewStore);
  // The sink comes first: a frame that arrives without one is discarded.
  useFrameSink(viewStore);
  useViewportUpdates(viewStore);
  return viewStore;
}

function useSessionSource(viewStore: ViewStore): void {
  const { sessionStore } = useStores();
  useEffect(() => {
    function copySource(): void {
      const { source } = sessionStore.getState();
      const view = viewStore.getState();
      if (source && source !== view.source) view.setSource(source);
    }
    copySource();
    return sessionStore.subscribe(copySource);
  }, [sessionStore, viewStore]);
}

function useFrameSink(viewStore: ViewStore): void {
  const { graphics } = useServices();
  const { sessionController } = useStores();
  useEffect(() => {
    const compositor = new FrameCompositor(graphics, (frame) => viewStore.setState({ frame }));
    sessionController.setFrameSink(compositor);
    return () => {
      sessionController.setFrameSink(null);
      viewStore.setState({ frame: null });
      compositor.dispose();
    };
  }, [graphics, sessionController, viewStore]);
}

/** Each viewport costs a full frame, so none is sent twice or during a zoom gesture. */
function useViewportUpdates(viewStore: ViewStore): void {
  const { sessionController } = useStores();
  useEffect(() => {
    let sentViewportJson: string | undefined;

    function sendViewport(): void {
      const { layout, source, zoom, gestureStartZoom } = viewStore.getState();
      if (gestureStartZoom) return;
      const viewport = getViewport(layout, source, zoom);
      const viewportJson = JSON.stringify(viewport);
      if (viewportJson !== sentViewportJson) sessionController.setViewport(viewport);
      sentViewportJson = viewportJson;
    }

    sendViewport();
    return viewStore.subscribe((view, previous) => {
      if (view.frame === previous.frame) sendViewport();
    });
  }, [sessionController, viewStore]);
}
