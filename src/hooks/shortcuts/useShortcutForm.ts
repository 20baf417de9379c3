import type { HostOs } from '@nibwire/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shortcut } from '@/domain/shortcut';
import { validateShortcut, type ShortcutErrors } from '@/domain/shortcutDraft';
import { deleteShortcut, insertShortcut, restoreShortcut } from '@/domain/shortcutProfile';
import { normalizeText } from '@/domain/text';

import { useServices, useShortcutStore, useStores } from '../useStores';

/** A shortcut and its index in the toolbar. */
type Draft = Shortcut & { index: number };

export interface ShortcutForm {
  draft: Draft;
  isNew: boolean;
  /** The number of shortcuts once the draft is saved. */
  shortcutCount: number;
  errors: ShortcutErrors;
  hasChanges: boolean;
  /** true once the shortcut is saved or deleted. */
  isFinished: boolean;
  updateDraft: (change: Partial<Draft>) => void;
  saveDraft: () => Promise<void>;
  deleteSavedShortcut: () => Promise<void>;
}

/** Edits the shortcut with `shortcutId`, or a new one when the profile has none with that id. */
export function useShortcutForm(os: HostOs, shortcutId: string | undefined): ShortcutForm {
  const { t } = useTranslation('shortcuts');
  const { createId } = useServices();
  const { profiles, updateProfile } = useShortcutStore((state) => state);
  const { showToast, dismissToast } = useStores().toastStore.getState();

  const [originalProfile] = useState(profiles[os]);
  const { shortcuts } = originalProfile;
  const savedShortcut = shortcuts.find(({ id }) => id === shortcutId);
  const [initialDraft] = useState<Draft>(() =>
    savedShortcut
      ? { ...savedShortcut, index: shortcuts.indexOf(savedShortcut) }
      : { id: createId(), label: '', keys: [], mode: 'tap', index: shortcuts.length },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const errors = validateShortcut(draft, profiles[os].shortcuts);

  async function saveDraft(): Promise<void> {
    setWasSubmitted(true);
    if (errors.label || errors.keys) return;
    // Undo of an earlier deletion could otherwise restore a shortcut with the same label.
    dismissToast();
    const { index, ...shortcut } = { ...draft, label: normalizeText(draft.label) };
    setIsFinished(await updateProfile(os, (profile) => insertShortcut(profile, shortcut, index)));
  }

  async function deleteSavedShortcut(): Promise<void> {
    if (!savedShortcut) return;
    const isDeleted = await updateProfile(os, (profile) => deleteShortcut(profile, draft.id));
    if (!isDeleted) return;
    setIsFinished(true);
    showToast({
      message: t('form.deleted', { label: savedShortcut.label }),
      action: {
        label: t('form.undo'),
        onPress: () =>
          void updateProfile(os, (profile) =>
            restoreShortcut(profile, savedShortcut, originalProfile),
          ),
      },
    });
  }

  return {
    draft,
    isNew: !savedShortcut,
    shortcutCount: savedShortcut ? shortcuts.length : shortcuts.length + 1,
    errors: wasSubmitted ? errors : omitIncompleteErrors(errors),
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    isFinished,
    updateDraft: (change) => setDraft({ ...draft, ...change }),
    saveDraft,
    deleteSavedShortcut,
  };
}

/** A field that the user has not finished yet is an error only after Save. */
function omitIncompleteErrors({ label, keys }: ShortcutErrors): ShortcutErrors {
  return { label: label === 'empty' ? null : label, keys: keys === 'tooMany' ? keys : null };
}
