import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMessages } from '@/hooks/use-messages';
import { LANGUAGE_OPTIONS } from '@/i18n/language-names';
import { SETTINGS } from '@/i18n/settings';
import { useProfile, type LanguageChoice } from '@/stores/profile';
import { SettingCard } from './setting-card';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function Preferences(): ReactElement {
  const t = useMessages(SETTINGS);
  const { language, appearance, setLanguage, setAppearance } = useProfile();
  return (
    <>
      <SettingCard icon="translate" tint="info" label={t.language}>
        <SegmentedControl<LanguageChoice>
          label={t.language}
          options={[{ value: 'system', label: t.system }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={setLanguage}
        />
      </SettingCard>
      <SettingCard icon="theme-light-dark" tint="fun" label={t.appearance}>
        <SegmentedControl
          label={t.appearance}
          options={APPEARANCES.map((value) => ({ value, label: t[value] }))}
          value={appearance}
          onChange={setAppearance}
        />
      </SettingCard>
    </>
  );
}
