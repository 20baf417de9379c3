import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/settings/useSetting';
import type strings from '@/i18n/locales/en/settings.json';

export function SettingSwitch({ name }: { name: keyof typeof strings.switches }): ReactNode {
  const { t } = useTranslation('settings');
  const [isOn, setIsOn] = useSetting(name);

  return (
    <SwitchRow
      title={t(`switches.${name}.title`)}
      subtitle={t(`switches.${name}.subtitle`)}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
