const STYLUS_ARRIVAL_TIMEOUT_MS = 100;

/**
 * Android cancels every finger, and stops reporting it, when the stylus comes into range. This
 * keeps the toolbar holds of those fingers until `releaseAll`.
 */
export class DeferredReleases {
  private readonly releases = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly isStylusInRange: () => boolean) {}

  deferRelease(release: () => void): void {
    this.releases.add(release);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      if (!this.isStylusInRange()) this.releaseAll();
    }, STYLUS_ARRIVAL_TIMEOUT_MS);
  }

  releaseAll(): void {
    clearTimeout(this.timer);
    for (const release of this.releases) {
      this.releases.delete(release);
      release();
    }
  }
}
