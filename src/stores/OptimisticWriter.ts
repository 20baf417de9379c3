import type { StoreApi } from 'zustand/vanilla';

/** Applies each change to `store` before it is saved, and reverts the changes that fail. */
export class OptimisticWriter<State> {
  private pendingWriteCount = 0;
  /** The state of the last successful write; null before the first change. */
  private savedState: State | null = null;

  constructor(
    private readonly store: StoreApi<State>,
    private readonly onSaveError: (error: unknown) => void,
  ) {}

  /** Resolves with whether `save` succeeded. */
  async commitChange(change: Partial<State>, save: () => Promise<void>): Promise<boolean> {
    this.savedState ??= this.store.getState();
    this.pendingWriteCount += 1;
    this.store.setState(change);
    const changedState = this.store.getState();
    try {
      await save();
      this.savedState = changedState;
      return true;
    } catch (error) {
      this.onSaveError(error);
      return false;
    } finally {
      // Reverting earlier would also remove the changes of the writes that are still pending.
      this.pendingWriteCount -= 1;
      if (this.pendingWriteCount === 0) this.store.setState(this.savedState, true);
    }
  }
}
