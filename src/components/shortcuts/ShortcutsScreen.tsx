import { hostOsSchema, type HostOs } from '@nibwire/protocol';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDefaultOs } from '@/hooks/shortcuts/useDefaultOs';
import { useWindowClass } from '@/hooks/useWindowClass';

import { PenButtonSection } from './PenButtonSection';
import { ShortcutList } from './ShortcutList';

/** `onBack` is set when the screen is stacked over Canvas. */
export function ShortcutsScreen({ onBack }: { onBack?: () => void }): ReactNode {
  const defaultOs = useDefaultOs();
  // The key resets the selection when the user connects to another kind of computer.
  return <ShortcutEditor key={defaultOs} defaultOs={defaultOs} onBack={onBack} />;
}

function ShortcutEditor({
  defaultOs,
  onBack,
}: {
  defaultOs: HostOs;
  onBack?: () => void;
}): ReactNode {
  const { t } = useTranslation(['shortcuts', 'common']);
  const { isWide } = useWindowClass();
  const [os, setOs] = useState(defaultOs);

  function openForm(shortcutId?: string): void {
    router.navigate({ pathname: '/shortcut', params: { os, shortcutId } });
  }

  const profileControls = (
    <View className="gap-4 pb-5">
      <SegmentedControl
        variant="chips"
        label={t('os')}
        options={hostOsSchema.options.map((value) => ({ value, label: t(`common:os.${value}`) }))}
        value={os}
        onChange={setOs}
      />
      <PenButtonSection os={os} />
    </View>
  );

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      action={
        <IconButton
          hasBackground
          icon="add"
          color="accent"
          label={t('add')}
          onPress={() => openForm()}
        />
      }
    >
      <View className="flex-1 flex-row gap-6">
        {isWide && (
          <View className="w-2/5">
            <ScrollView showsVerticalScrollIndicator={false}>{profileControls}</ScrollView>
          </View>
        )}
        <ShortcutList os={os} header={!isWide && profileControls} onOpenForm={openForm} />
      </View>
    </Screen>
  );
}
