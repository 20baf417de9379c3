import './preview/page.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

import { preventToolbarClicks } from './preview/preventToolbarClicks';

async function startPreview(): Promise<void> {
  // Skia's modules read CanvasKit when they are imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { PreviewApp } = await import('./preview/PreviewApp');
  registerRootComponent(PreviewApp);
}

preventToolbarClicks();
void startPreview();
