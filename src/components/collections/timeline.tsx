import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ERAS, type Era } from '@/catalogue/types';
import { TAB_ROLE } from '@/components/ui/tab-role';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { posterColours } from '@/config/collection-colours';
import { useMessages } from '@/hooks/use-messages';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useViewport } from '@/hooks/use-viewport';
import { ERA_MESSAGES } from '@/i18n/eras';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { classNames } from '@/utils/class-names';

const STOP_WIDTH = 60;

export function Timeline({ era, onChange }: { era: Era; onChange: (era: Era) => void }): ReactElement {
  const t = useMessages(ERA_MESSAGES);
  const terms = useMessages(STYLE_TERMS);
  const rail = useRef<ScrollView>(null);
  const still = useReducedMotion();
  const centred = Math.max(0, (ERAS.indexOf(era) + 0.5) * STOP_WIDTH - useViewport().width / 2);

  useEffect(() => {
    rail.current?.scrollTo({ x: centred, animated: !still });
  }, [centred, still]);

  return (
    <ScrollView
      ref={rail}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => rail.current?.scrollTo({ x: centred, animated: false })}
      className="shrink-0 grow-0"
      contentContainerClassName="grow justify-center"
    >
      <View role="tablist" aria-label={t.timeline} className="flex-row pb-2">
        <View
          className="absolute top-[13px] h-0.5 bg-primary/25"
          style={{ left: STOP_WIDTH / 2, right: STOP_WIDTH / 2 }}
        />
        {ERAS.map((stop) => {
          const current = stop === era;
          const { ground, ink } = posterColours(stop);
          return (
            <Touchable
              key={stop}
              role={TAB_ROLE}
              aria-selected={current}
              aria-label={terms.era(stop)}
              onPress={() => onChange(stop)}
              className="items-center"
              style={{ width: STOP_WIDTH }}
            >
              <View className="h-7 justify-center">
                <View
                  className={classNames(
                    'rounded-full',
                    current ? 'h-7 w-7 border-8 border-primary bg-on-primary' : 'h-4 w-4 border-4',
                  )}
                  style={!current && { borderColor: ground, backgroundColor: ink }}
                />
              </View>
              <Text
                variant="small"
                weight={current ? 'bold' : 'regular'}
                tone={current ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.5}
              >
                {stop}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
