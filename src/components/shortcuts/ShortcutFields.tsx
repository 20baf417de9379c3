import type { HostOs } from '@nibwire/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SHORTCUT_MODES } from '@/domain/shortcut';
import { MAX_KEY_COUNT, MAX_LABEL_LENGTH } from '@/domain/shortcutDraft';
import { countCharacters } from '@/domain/text';
import type { ShortcutForm } from '@/hooks/shortcuts/useShortcutForm';

import { KeyCaps } from './KeyCaps';

interface ShortcutFieldsProps {
  os: HostOs;
  form: ShortcutForm;
}

/** The chosen keys, the name and the mode, each with its error. */
export function ShortcutFields({
  os,
  form: { draft, errors, updateDraft },
}: ShortcutFieldsProps): ReactNode {
  const { t } = useTranslation('shortcuts');
  return (
    <View className="gap-3">
      <View
        className={`min-h-24 items-center justify-center gap-2 rounded-lg border bg-inset p-3 ${errors.keys ? 'border-danger' : 'border-hairline'}`}
      >
        {draft.keys.length > 0 ? (
          <KeyCaps os={os} keys={draft.keys} size="large" />
        ) : (
          <Text color="secondary" className="py-2.5">
            {t('form.noKeys')}
          </Text>
        )}
        <Text variant="small" color="muted" className="text-center">
          {t(`form.modeHints.${draft.mode}`)}
        </Text>
      </View>
      {errors.keys && (
        <FieldError message={t(`keyErrors.${errors.keys}`, { max: MAX_KEY_COUNT })} />
      )}
      <TextField
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        value={draft.label}
        onChangeText={(label) => updateDraft({ label })}
        counter={`${countCharacters(draft.label)}/${MAX_LABEL_LENGTH}`}
        error={errors.label && t(`labelErrors.${errors.label}`, { max: MAX_LABEL_LENGTH })}
        trailing={
          <View className="w-[132px]">
            <SegmentedControl
              label={t('form.mode')}
              options={SHORTCUT_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
              value={draft.mode}
              onChange={(mode) => updateDraft({ mode })}
            />
          </View>
        }
      />
    </View>
  );
}
