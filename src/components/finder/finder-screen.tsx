import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { findStyles } from '@/catalogue/finder';
import { STYLES } from '@/catalogue/styles';
import { TabHeader } from '@/components/shell/tab-header';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { FINDER } from '@/i18n/finder';
import { SHELL } from '@/i18n/shell';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { usePreferences } from '@/stores/preferences';
import { MatchRow } from './match-row';
import { WishesForm, type Answers } from './wishes-form';

function Heading({ title, wishes }: { title: string; wishes?: string }): ReactElement {
  const t = useMessages(FINDER);
  return (
    <View aria-live="polite" className="gap-1.5">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {wishes !== undefined && <Text weight="semibold">{wishes}</Text>}
      <View className="flex-row gap-2">
        <Icon name="camera-off-outline" tone="muted" size={18} />
        <Text variant="small" tone="muted" className="flex-1">
          {t.promise}
        </Text>
      </View>
    </View>
  );
}

export function FinderScreen(): ReactElement {
  const t = useMessages(FINDER);
  const terms = useMessages(STYLE_TERMS);
  const { tabs } = useMessages(SHELL);
  const tag = usePreferences((preferences) => preferences.tag);
  const page = useRef<ScrollView>(null);
  const [answers, setAnswers] = useState<Answers>({ length: 'short', moods: [], maxMinutes: Infinity });
  const [answered, setAnswered] = useState(false);

  const matches = answered ? findStyles(STYLES, { ...answers, tag }) : [];
  const wishes = [
    terms.length[answers.length],
    ...answers.moods.map((mood) => terms.mood[mood]),
    ...(answers.maxMinutes === Infinity ? [] : [t.timeLimit(answers.maxMinutes)]),
    ...(tag === 'all' ? [] : [terms.gender[tag]]),
  ];
  useAnnouncement(answered ? t.results(matches.length) : undefined);

  function turnPage(): void {
    setAnswered(!answered);
    page.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      inTabs
      backdrop
      scrollRef={page}
      header={<TabHeader title={tabs.finder} />}

      footer={
        answered ? (
          <Button variant="outline" icon="tune-variant" label={t.changeWishes} onPress={turnPage} />
        ) : (
          <Button label={t.find} onPress={turnPage} />
        )
      }
    >
      {answered ? (
        <Heading title={t.results(matches.length)} wishes={wishes.join(' · ')} />
      ) : (
        <Heading title={t.heading} />
      )}
      {answered ? (
        <View className="gap-3">
          {matches.map((match, place) => (
            <MatchRow key={match.style.id} match={match} rank={place + 1} />
          ))}
        </View>
      ) : (
        <WishesForm answers={answers} onChange={setAnswers} />
      )}
    </Screen>
  );
}
