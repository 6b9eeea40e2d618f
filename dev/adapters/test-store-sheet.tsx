import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Icon, type IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { STORE } from '@/i18n/store';
import { ACCOUNTS, CARDS, type Account, type Card, type Shopper } from './test-store';
import { TEST_STORE } from './test-store-messages';

type Answer<Option> = (option: Option | null) => void;

/** The question that is on the screen, as the function that answers it. */
const useQuestion = create<{ card?: Answer<Card>; account?: Answer<Account> }>(() => ({}));

function ask<Option>(question: 'card' | 'account'): Promise<Option | null> {
  const answered = new Promise<Option | null>((answer) => useQuestion.setState({ [question]: answer }));
  return answered.finally(() => useQuestion.setState({ [question]: undefined }));
}

export const shopper: Shopper = {
  chooseCard: () => ask('card'),
  chooseAccount: () => ask('account'),
};

interface QuestionProps<Option extends string> {
  options: readonly Option[];
  words: Record<Option, { label: string; detail: string }> & { legend: string; confirm: string };
  icon: IconName;
  onAnswer: Answer<Option>;
  children?: ReactNode;
}

function Question<Option extends string>({
  options,
  words,
  icon,
  onAnswer,
  children,
}: QuestionProps<Option>): ReactElement {
  const { title } = useMessages(TEST_STORE);
  const [chosen, setChosen] = useState(options[0]);
  return (
    <Sheet
      open
      title={title}
      onClose={() => onAnswer(null)}
      footer={<Button icon="lock-outline" label={words.confirm} onPress={() => onAnswer(chosen)} />}
    >
      {children}
      <View role="radiogroup" aria-label={words.legend} className="gap-2">
        <Text variant="small" weight="semibold" tone="muted">
          {words.legend}
        </Text>
        {options.map((option) => (
          <Choice
            key={option}
            label={words[option].label}
            detail={words[option].detail}
            leading={<Icon name={icon} />}
            selected={option === chosen}
            onPress={() => setChosen(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function Order(): ReactElement {
  const t = useMessages(TEST_STORE);
  const { pack } = useMessages(STORE);
  return (
    <View className="gap-3 border-b border-line pb-4">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-row bg-accent">
          <Icon name="content-cut" tone="on-accent" size={26} />
        </View>
        <View className="flex-1">
          <Text weight="semibold">{pack.name}</Text>
          <Text variant="small" tone="muted">
            {t.seller}
          </Text>
        </View>
        <Text variant="title">{t.price}</Text>
      </View>
      <Text variant="small" tone="muted">
        {t.note}
      </Text>
    </View>
  );
}

export function TestStoreSheet(): ReactElement | null {
  const t = useMessages(TEST_STORE);
  const { card, account } = useQuestion();
  if (account)
    return (
      <Question<Account>
        options={ACCOUNTS}
        words={t.account}
        icon="account-circle-outline"
        onAnswer={account}
      />
    );
  if (!card) return null;
  return (
    <Question<Card> options={CARDS} words={t.card} icon="credit-card-outline" onAnswer={card}>
      <Order />
    </Question>
  );
}
