import type { HostOs } from '@nibwire/protocol';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { Screen } from '@/components/ui/Screen';
import { toggleKey } from '@/domain/shortcutDraft';
import { useDiscardGuard } from '@/hooks/shortcuts/useDiscardGuard';
import { useShortcutForm } from '@/hooks/shortcuts/useShortcutForm';
import { useWindowClass } from '@/hooks/useWindowClass';

import { KeyPicker } from './KeyPicker';
import { PositionStepper } from './PositionStepper';
import { ShortcutFields } from './ShortcutFields';

interface ShortcutFormScreenProps {
  os: HostOs;
  /** undefined adds a shortcut. */
  shortcutId: string | undefined;
}

export function ShortcutFormScreen({ os, shortcutId }: ShortcutFormScreenProps): ReactNode {
  const { t } = useTranslation('shortcuts');
  const { isWide } = useWindowClass();
  const form = useShortcutForm(os, shortcutId);
  const discardGuard = useDiscardGuard(form);
  const fieldsScrollRef = useRef<ScrollView>(null);
  const { draft, updateDraft } = form;

  function submitForm(): void {
    // Every error message is at the top.
    fieldsScrollRef.current?.scrollTo({ y: 0 });
    void form.saveDraft();
  }

  const saveButton = <Button label={t('form.save')} onPress={submitForm} />;
  const keyPicker = (
    <KeyPicker
      os={os}
      selectedKeys={draft.keys}
      onToggle={(code) => updateDraft({ keys: toggleKey(draft.keys, code) })}
    />
  );

  return (
    <Screen
      title={t(form.isNew ? 'form.newTitle' : 'form.editTitle')}
      onBack={router.back}
      action={
        <View className="flex-row items-center gap-3">
          {!form.isNew && (
            <IconButton
              hasBackground
              icon="trash-outline"
              color="danger"
              label={t('form.delete')}
              onPress={() => void form.deleteSavedShortcut()}
            />
          )}
          {isWide && saveButton}
        </View>
      }
    >
      <KeyboardSafeView>
        <View className="flex-1 flex-row gap-6">
          <ScrollView
            ref={fieldsScrollRef}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            className="-mx-1 flex-1"
            contentContainerClassName="gap-5 px-1 pb-4 pt-1"
          >
            <ShortcutFields os={os} form={form} />
            {!isWide && keyPicker}
            <PositionStepper
              index={draft.index}
              shortcutCount={form.shortcutCount}
              onChange={(index) => updateDraft({ index })}
            />
          </ScrollView>
          {isWide && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              className="flex-1"
              contentContainerClassName="pb-4 pt-1"
            >
              {keyPicker}
            </ScrollView>
          )}
        </View>
        {!isWide && <View className="py-3">{saveButton}</View>}
      </KeyboardSafeView>

      <ConfirmDialog
        isVisible={discardGuard.isConfirming}
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        onConfirm={discardGuard.discardChanges}
        onClose={discardGuard.keepEditing}
      />
    </Screen>
  );
}
