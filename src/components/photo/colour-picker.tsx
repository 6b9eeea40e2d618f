import { HAIR_COLOURS, type HairColour } from '@contract/hair-colours';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { usePalette } from '@/hooks/use-theme';
import { HAIR_COLOUR_NAMES } from '@/i18n/hair-colours';
import { PHOTO } from '@/i18n/photo';
import type { Jpeg } from '@/types/jpeg';
import { classNames } from '@/utils/class-names';
import { jpegUri } from '@/services/photo/jpeg-uri';

const strandsAt = (...starts: number[]): string => starts.map((x) => `M${x} -2c-14 18 10 30-6 52`).join('');
const SHEEN = strandsAt(22);
const LIGHT_STRANDS = strandsAt(10, 17, 21, 24, 31, 41, 49);
const DARK_STRANDS = strandsAt(6, 13, 28, 35, 38, 45, 52);

/** A lock of hair, as on a salon's colour chart. */
function Tress({ colour }: { colour: string }): ReactElement {
  const { paper, scrim } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 48 48" fill="none">
      <Rect width={48} height={48} fill={colour} />
      <Path d={SHEEN} stroke={paper} strokeOpacity={0.1} strokeWidth={11} />
      <Path d={LIGHT_STRANDS} stroke={paper} strokeOpacity={0.2} strokeWidth={0.7} />
      <Path d={DARK_STRANDS} stroke={scrim} strokeOpacity={0.16} strokeWidth={1} />
    </Svg>
  );
}

interface ChoiceProps {
  chosen: HairColour;
  onChoose: (colour: HairColour) => void;
}

function Swatch({
  colour,
  chosen,
  onChoose,
  children,
}: ChoiceProps & { colour: HairColour; children: ReactNode }): ReactElement {
  const name = useMessages(HAIR_COLOUR_NAMES)[colour];
  const isChosen = colour === chosen;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={name}
      onPress={() => onChoose(colour)}
      className="items-center gap-1 px-1"
    >
      <View
        aria-hidden
        className={classNames(
          'rounded-full border-2 p-0.5',
          isChosen ? 'border-primary' : 'border-transparent',
        )}
      >
        <View className="h-12 w-12 overflow-hidden rounded-full border border-line-strong">{children}</View>
        {isChosen && (
          <View className="absolute -bottom-0.5 -right-0.5 h-5 w-5 items-center justify-center rounded-full bg-primary">
            <Icon name="check" tone="on-primary" size={14} />
          </View>
        )}
      </View>
      <Text variant="caption" weight="semibold" tone={isChosen ? 'ink' : 'muted'}>
        {name}
      </Text>
    </Touchable>
  );
}

export function ColourPicker({ photo, ...choice }: ChoiceProps & { photo: Jpeg }): ReactElement {
  const t = useMessages(PHOTO);
  const names = useMessages(HAIR_COLOUR_NAMES);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="action" weight="bold">
          {t.hairColour}
        </Text>
        {choice.chosen !== 'keep' && (
          <Text variant="small" tone="muted">
            {names[choice.chosen]}
          </Text>
        )}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
        <View role="radiogroup" aria-label={t.hairColour} className="flex-row gap-1 px-3">
          <Swatch colour="keep" {...choice}>
            <Picture
              source={jpegUri(photo)}
              cachePolicy="none"
              className="absolute -left-4 -top-1 h-[78px] w-[78px]"
            />
          </Swatch>
          {HAIR_COLOURS.map(({ id, swatch }) => (
            <Swatch key={id} colour={id} {...choice}>
              <Tress colour={swatch} />
            </Swatch>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
