import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Computer } from '@/domain/computer';
import { useConnectScreen } from '@/hooks/connect/useConnectScreen';
import { useSessionResume } from '@/hooks/connect/useSessionResume';
import { useWindowClass } from '@/hooks/useWindowClass';

import { AddressDialog } from './AddressDialog';
import { ComputerActions } from './ComputerActions';
import { NearbyComputerList } from './NearbyComputerList';
import { ResumeCard } from './ResumeCard';
import { SavedComputerList } from './SavedComputerList';
import { SearchIndicator } from './SearchIndicator';
import { SetupSteps } from './SetupSteps';
import { Welcome } from './Welcome';

const LAYOUT_CLASSES = {
  stacked: 'gap-5',
  columns: 'flex-row gap-6',
  centeredColumns: 'w-full max-w-[920px] grow flex-row items-center gap-6 self-center',
};

export function ConnectScreen(): ReactNode {
  const { t } = useTranslation('connect');
  const { isTablet, isWide } = useWindowClass();
  const { savedEntries, nearbyEntries, isOffline, openComputer } = useConnectScreen();
  const [isAddingAddress, setIsAddingAddress] = useState(false);
  const [menuComputer, setMenuComputer] = useState<Computer | null>(null);
  useSessionResume();

  const lastUsedComputer = savedEntries[0]?.computer;
  const hasSavedComputers = savedEntries.length > 0;
  const isEmpty = !hasSavedComputers && nearbyEntries.length === 0;
  const wideLayout = hasSavedComputers ? 'columns' : 'centeredColumns';
  const columnClasses = isWide ? 'flex-1 gap-3' : 'gap-3';

  return (
    <Screen
      title={t('title')}
      action={
        <IconButton
          hasBackground
          icon="add"
          color="accent"
          label={t('addComputer')}
          onPress={() => setIsAddingAddress(true)}
        />
      }
    >
      <ScrollView contentContainerClassName="grow gap-4 pb-4" showsVerticalScrollIndicator={false}>
        {isOffline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
        {isTablet && isWide && lastUsedComputer && (
          <ResumeCard computer={lastUsedComputer} onOpen={openComputer} />
        )}
        <View className={LAYOUT_CLASSES[isWide ? wideLayout : 'stacked']}>
          <View className={columnClasses}>
            {hasSavedComputers ? (
              <SavedComputerList
                entries={savedEntries}
                onOpen={openComputer}
                onOpenMenu={setMenuComputer}
              />
            ) : (
              <Welcome />
            )}
          </View>
          <View className={columnClasses}>
            {isEmpty && <SetupSteps />}
            {!isEmpty && isOffline && (
              <Section label={t('setup')}>
                <SetupSteps />
              </Section>
            )}
            {!isEmpty && !isOffline && (
              <NearbyComputerList entries={nearbyEntries} onOpen={openComputer} />
            )}
            <Button
              variant="secondary"
              icon="add"
              label={t('address.title')}
              onPress={() => setIsAddingAddress(true)}
            />
            {isEmpty && !isOffline && <SearchIndicator label={t('empty.searching')} />}
          </View>
        </View>
      </ScrollView>

      <AddressDialog
        isVisible={isAddingAddress}
        onFound={openComputer}
        onClose={() => setIsAddingAddress(false)}
      />
      {menuComputer && (
        <ComputerActions computer={menuComputer} onFinished={() => setMenuComputer(null)} />
      )}
    </Screen>
  );
}
