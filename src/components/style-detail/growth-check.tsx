import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { monthsOfGrowth, OWN_LENGTHS, type OwnLength } from '@/catalogue/growth';
import type { Style } from '@/catalogue/types';
import { LengthFigure } from '@/components/catalogue/length-figure';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TINTS } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { GROWTH } from '@/i18n/growth';
import { usePreferences } from '@/stores/preferences';
import { classNames } from '@/utils/class-names';

interface VerdictProps {
  months: number;
  ownLength: OwnLength;
  onPress: () => void;
}

function Verdict({ months, ownLength, onPress }: VerdictProps): ReactElement {
  const t = useMessages(GROWTH);
  const tint = months === 0 ? 'success' : 'info';
  return (
    <Touchable
      accessibilityHint={t.change}
      onPress={onPress}
      className={classNames('flex-row items-center gap-3 rounded-row p-3', TINTS[tint])}
    >
      <LengthFigure length={ownLength} size={52} />
      <View className="flex-1">
        <Text variant="caption" weight="semibold">
          {t.title}
        </Text>
        <Text variant="action" weight="bold" tone={tint}>
          {months === 0 ? t.today : t.months(months)}
        </Text>
        <Text variant="small" tone="muted">
          {t.yours(t.lengths[ownLength])}
        </Text>
      </View>
      <Icon name="pencil-outline" tone="muted" size={20} />
    </Touchable>
  );
}

export function GrowthCheck({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(GROWTH);
  const { ownLength, setOwnLength } = usePreferences();
  const [asking, setAsking] = useState(false);

  function answer(length: OwnLength | null): void {
    setOwnLength(length);
    setAsking(false);
  }

  return (
    <View aria-live="polite">
      {ownLength === null ? (
        <ListRow
          icon="ruler"
          tint="accent"
          label={t.title}
          detail={t.invitation}
          onPress={() => setAsking(true)}
        />
      ) : (
        <Verdict
          months={monthsOfGrowth(hairstyle, ownLength)}
          ownLength={ownLength}
          onPress={() => setAsking(true)}
        />
      )}
      <Sheet open={asking} title={t.question} onClose={() => setAsking(false)}>
        <Text variant="small" tone="muted">
          {t.basis}
        </Text>
        <View role="radiogroup" aria-label={t.question} className="gap-2">
          {OWN_LENGTHS.map((length) => (
            <Choice
              key={length}
              label={t.lengths[length]}
              leading={<LengthFigure length={length} />}
              selected={length === ownLength}
              onPress={() => answer(length)}
              className="py-1.5"
            />
          ))}
        </View>
        {ownLength !== null && (
          <Button compact variant="quiet" label={t.forget} onPress={() => answer(null)} />
        )}
      </Sheet>
    </View>
  );
}
