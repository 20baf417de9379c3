import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useTextEntry } from '@/hooks/canvas/useTextEntry';

import { useCanvasContext } from './CanvasContext';

export function TextEntryDialog(): ReactNode {
  const { t } = useTranslation(['canvas', 'common']);
  const { computer, dialog, setDialog } = useCanvasContext();
  const closeDialog = (): void => setDialog(null);
  const entry = useTextEntry(closeDialog);

  return (
    <Dialog
      isVisible={dialog === 'text'}
      title={t('text.title')}
      message={t('text.message', { name: computer.name })}
      onClose={closeDialog}
    >
      {/* On a phone in landscape, the keyboard leaves room for this row only. */}
      <View className="gap-1.5">
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            <TextField
              autoFocus
              autoCorrect={false}
              label={t('text.field')}
              placeholder={t('text.placeholder')}
              enterKeyHint="send"
              submitBehavior="submit"
              value={entry.text}
              onChangeText={entry.changeText}
              onSubmitEditing={entry.submitText}
            />
          </View>
          <Button label={t('text.submit')} onPress={entry.submitText} />
        </View>
        {entry.error && <FieldError message={t(`text.errors.${entry.error}`)} />}
      </View>
      <Card>
        <SwitchRow
          title={t('text.pressEnter')}
          isOn={entry.shouldPressEnter}
          onChange={entry.setShouldPressEnter}
        />
      </Card>
      <Button variant="secondary" label={t('common:close')} onPress={closeDialog} />
    </Dialog>
  );
}
