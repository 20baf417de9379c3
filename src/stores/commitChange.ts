import type { StoreApi } from 'zustand/vanilla';

interface CommitOptions<State> {
  change: Partial<State>;
  save: () => Promise<void>;
  onSaveError: (error: unknown) => void;
}

/** Applies `change` at once and reverts it when `save` fails. Resolves with whether it was saved. */
export async function commitChange<State>(
  store: StoreApi<State>,
  { change, save, onSaveError }: CommitOptions<State>,
): Promise<boolean> {
  const previousState = store.getState();
  store.setState(change);
  try {
    await save();
    return true;
  } catch (error) {
    store.setState(previousState);
    onSaveError(error);
    return false;
  }
}
