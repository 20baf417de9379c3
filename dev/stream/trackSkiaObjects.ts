import type { Size } from '@nibwire/protocol';

import { createEncodedImage } from '@/stream/createEncodedImage';
import type { Graphics, SkiaApi } from '@/stream/types';

interface TrackedGraphics {
  graphics: Graphics;
  /** The objects that were created through `graphics` and are not disposed. */
  liveObjects: Set<object>;
  snapshotSizes: Size[];
}

/** Wraps the factories that the compositor uses. */
export function trackSkiaObjects({ skia, ...graphics }: Graphics): TrackedGraphics {
  const liveObjects = new Set<object>();
  const snapshotSizes: Size[] = [];

  function trackObject<Value extends { dispose(): void } | null>(object: Value): Value {
    if (!object) return object;
    const dispose = object.dispose.bind(object);
    liveObjects.add(object);
    object.dispose = () => {
      if (!liveObjects.delete(object)) throw new Error('object is already disposed');
      dispose();
    };
    return object;
  }

  const trackedSkia = {
    Data: { fromBytes: (bytes) => trackObject(skia.Data.fromBytes(bytes)) },
    Image: { MakeImageFromEncoded: (data) => trackObject(skia.Image.MakeImageFromEncoded(data)) },
    Surface: {
      Make(width, height) {
        const surface = skia.Surface.Make(width, height);
        if (!surface) return null;
        const makeImageSnapshot = surface.makeImageSnapshot.bind(surface);
        surface.makeImageSnapshot = () => {
          snapshotSizes.push({ width, height });
          return trackObject(makeImageSnapshot());
        };
        return trackObject(surface);
      },
    },
    PictureRecorder() {
      const recorder = skia.PictureRecorder();
      const finishRecording = recorder.finishRecordingAsPicture.bind(recorder);
      recorder.finishRecordingAsPicture = () => trackObject(finishRecording());
      return trackObject(recorder);
    },
  } as SkiaApi;

  const decodeImage: Graphics['decodeImage'] = (bytes) =>
    Promise.resolve(createEncodedImage(trackedSkia, bytes));
  return { graphics: { ...graphics, skia: trackedSkia, decodeImage }, liveObjects, snapshotSizes };
}
