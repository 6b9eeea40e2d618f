import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TIME_LIMITS, type Wishes } from '@/catalogue/finder';
import type { OwnLength } from '@/catalogue/growth';
import { LENGTHS, MOODS, type Length } from '@/catalogue/types';
import { LengthFigure } from '@/components/catalogue/length-figure';
import { TagControl } from '@/components/catalogue/tag-control';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { FINDER } from '@/i18n/finder';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { classNames } from '@/utils/class-names';

/** The tag is the app's remembered one, so the form does not hold it. */
export type Answers = Omit<Wishes, 'tag'>;

const FIGURES: Record<Length, OwnLength> = {
  veryShort: 'cropped',
  short: 'ears',
  medium: 'shoulders',
  long: 'chest',
};

function Question({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={3} variant="action" weight="bold">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface LengthChoiceProps {
  length: Length;
  selected: boolean;
  onPress: () => void;
}

function LengthChoice({ length, selected, onPress }: LengthChoiceProps): ReactElement {
  const { veryShortLabel } = useMessages(FINDER);
  const terms = useMessages(STYLE_TERMS);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={classNames(
        'flex-1 items-center gap-1.5 rounded-row border-2 bg-surface py-2.5',
        selected ? 'border-primary' : 'border-line',
      )}
    >
      <LengthFigure length={FIGURES[length]} size={52} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.25} className="text-center">
        {length === 'veryShort' ? veryShortLabel : terms.length[length]}
      </Text>
      {selected && (
        <View className="absolute -right-1.5 -top-1.5 h-5 w-5 items-center justify-center rounded-full bg-primary">
          <Icon name="check-bold" tone="on-primary" size={12} />
        </View>
      )}
    </Touchable>
  );
}

export function WishesForm({
  answers,
  onChange,
}: {
  answers: Answers;
  onChange: (answers: Answers) => void;
}): ReactElement {
  const t = useMessages(FINDER);
  const terms = useMessages(STYLE_TERMS);
  return (
    <>
      <Question title={t.length}>
        <View role="radiogroup" aria-label={t.length} className="flex-row gap-2">
          {LENGTHS.map((length) => (
            <LengthChoice
              key={length}
              length={length}
              selected={length === answers.length}
              onPress={() => onChange({ ...answers, length })}
            />
          ))}
        </View>
      </Question>
      <Question title={t.mood} hint={t.moodHint}>
        <View role="group" aria-label={t.mood} className="flex-row flex-wrap gap-1.5">
          {MOODS.map((mood) => {
            const selected = answers.moods.includes(mood);
            const moods = selected
              ? answers.moods.filter((other) => other !== mood)
              : [...answers.moods, mood];
            return (
              <Chip
                key={mood}
                label={terms.mood[mood]}
                selected={selected}
                onPress={() => onChange({ ...answers, moods })}
                className="grow px-3"
              />
            );
          })}
        </View>
      </Question>
      <Question title={t.time}>
        <SegmentedControl
          label={t.time}
          options={TIME_LIMITS.map((value) => ({ value, label: t.timeLimit(value) }))}
          value={answers.maxMinutes}
          onChange={(maxMinutes) => onChange({ ...answers, maxMinutes })}
        />
      </Question>
      <Question title={t.tag} hint={t.tagHint}>
        <TagControl />
      </Question>
    </>
  );
}
