import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TOOLBAR_EDGES } from '@/domain/computer';
import { useWindowClass } from '@/hooks/useWindowClass';

import { useCanvasContext } from './CanvasContext';

interface RowsProps {
  /** Closes the sheet, then calls `action`: the sheet's window would cover whatever it opens. */
  closeSheet: (action?: () => void) => void;
}

/** The controls that are used too rarely to be on the toolbar. */
export function QuickSettingsSheet(): ReactNode {
  const { t } = useTranslation('canvas');
  const { computer, dialog, setDialog } = useCanvasContext();
  const { isWide } = useWindowClass();
  const pendingAction = useRef<() => void>(undefined);
  const columnClass = isWide ? 'flex-1' : '';

  function closeSheet(action?: () => void): void {
    pendingAction.current = action;
    setDialog(null);
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = undefined;
  }

  return (
    <Sheet
      isVisible={dialog === 'settings'}
      title={computer.name}
      maxWidth={isWide ? 760 : undefined}
      onClose={() => closeSheet()}
      onHidden={runPendingAction}
    >
      <ScrollView contentContainerClassName={`gap-4 pb-4 ${isWide ? 'flex-row' : ''}`}>
        <Section label={t('quickSettings.tools')} className={columnClass}>
          <ToolRows closeSheet={closeSheet} />
        </Section>
        <Section label={t('toolbar.label')} className={columnClass}>
          <ToolbarRows closeSheet={closeSheet} />
        </Section>
      </ScrollView>
    </Sheet>
  );
}

function ToolRows({ closeSheet }: RowsProps): ReactNode {
  const { t } = useTranslation('canvas');
  const { viewStore, setDialog } = useCanvasContext();
  const isZoomEnabled = useStore(viewStore, (view) => view.isZoomEnabled);

  function setZoomEnabled(isEnabled: boolean): void {
    viewStore.getState().setZoomEnabled(isEnabled);
    closeSheet();
  }

  return (
    <ListGroup>
      <SwitchRow
        title={t('toolbar.zoom')}
        subtitle={t('quickSettings.zoomHint')}
        isOn={isZoomEnabled}
        onChange={setZoomEnabled}
      />
      <ListRow
        title={t('text.title')}
        subtitle={t('quickSettings.textHint')}
        onPress={() => closeSheet(() => setDialog('text'))}
      />
      <ListRow
        title={t('quickSettings.allSettings')}
        subtitle={t('quickSettings.allSettingsHint')}
        onPress={() => closeSheet(() => router.navigate('/session/settings'))}
      />
    </ListGroup>
  );
}

function ToolbarRows({ closeSheet }: RowsProps): ReactNode {
  const { t } = useTranslation('canvas');
  const { layout } = useCanvasContext();

  return (
    <ListGroup>
      <View className="p-2.5">
        <SegmentedControl
          label={t('quickSettings.edge')}
          options={TOOLBAR_EDGES.map((value) => ({
            value,
            label: t(`quickSettings.edges.${value}`),
          }))}
          value={layout.toolbar.position.edge}
          onChange={(edge) => layout.moveToolbar({ edge, offset: 0.5 })}
        />
      </View>
      <SettingSwitch name="fitBesideToolbar" />
      <ListRow
        title={t('quickSettings.shortcuts')}
        subtitle={t('quickSettings.shortcutsHint')}
        onPress={() => closeSheet(() => router.navigate('/session/shortcuts'))}
      />
    </ListGroup>
  );
}
