import type { SourceRef } from '@nibwire/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TextField } from '@/components/ui/TextField';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { foldCase } from '@/domain/text';
import type { SourceOption } from '@/hooks/sources/describeSources';
import { useWindowClass } from '@/hooks/useWindowClass';

import { SourceOptionRow } from './SourceOptionRow';

const SOURCE_KINDS = ['screen', 'app', 'window'] as const;
const MIN_SEARCHABLE_OPTION_COUNT = 13;

interface SourceOptionListProps {
  options: SourceOption[];
  onSelect: (source: SourceRef) => void;
}

export function SourceOptionList({ options, onSelect }: SourceOptionListProps): ReactNode {
  const { t } = useTranslation('sources');
  const columnCount = useWindowClass().isWide ? 2 : 1;
  const [query, setQuery] = useState('');

  const matches = options.filter(({ title, subtitle }) =>
    foldCase(`${title} ${subtitle}`).includes(foldCase(query)),
  );
  const sections = SOURCE_KINDS.map((kind) => ({
    key: kind,
    data: splitIntoChunks(
      matches.filter(({ source }) => source.kind === kind),
      columnCount,
    ),
  })).filter(({ data }) => data.length > 0);

  const searchField = (
    <View className="pb-3">
      <TextField
        label={t('search')}
        placeholder={t('searchPlaceholder')}
        inputMode="search"
        value={query}
        onChangeText={setQuery}
      />
    </View>
  );
  const noWindowsMessage = (
    <View className="py-6">
      <StatusMessage
        icon="browsers-outline"
        title={t('noWindows.title')}
        message={t('noWindows.message')}
      />
    </View>
  );

  return (
    <SectionList
      sections={sections}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={options.length >= MIN_SEARCHABLE_OPTION_COUNT ? searchField : null}
      renderSectionHeader={({ section }) => (
        <Section label={t(`kinds.${section.key}`)} className="pt-1" />
      )}
      renderItem={({ item }) => (
        <SourceOptionRow options={item} columnCount={columnCount} onSelect={onSelect} />
      )}
      renderSectionFooter={() => <View className="h-2" />}
      ListEmptyComponent={
        <View className="py-6">
          <StatusMessage
            icon="search-outline"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
          />
        </View>
      }
      ListFooterComponent={
        options.every(({ source }) => source.kind === 'screen') ? noWindowsMessage : null
      }
    />
  );
}
