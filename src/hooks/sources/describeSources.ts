import type { SourceList, SourceRef } from '@nibwire/protocol';
import type { TFunction } from 'i18next';

export interface SourceOption {
  source: SourceRef;
  title: string;
  subtitle: string;
}

/** Returns the displays, then the applications, then the windows. */
export function describeSources(
  { displays, applications, windows }: SourceList,
  t: TFunction<'sources'>,
): SourceOption[] {
  return [
    ...displays.map(({ source, width, height, isPrimary }) => ({
      source,
      title: t('display', { number: source.label }),
      subtitle: t(isPrimary ? 'mainDisplaySize' : 'displaySize', { width, height }),
    })),
    ...applications.map(({ source, windowCount }) => ({
      source,
      title: source.label,
      subtitle: t('windowCount', { count: windowCount }),
    })),
    ...windows.map(({ source }) => ({
      source,
      title: source.label || t('untitled'),
      subtitle: source.applicationName ?? '',
    })),
  ];
}
