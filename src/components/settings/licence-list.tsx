import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import credits from '@/config/licences.generated.json';
import { useMessages } from '@/hooks/use-messages';
import { LICENCES } from '@/i18n/about/licences';
import { classNames } from '@/utils/class-names';
import { Section } from './section';

type Credit = (typeof credits.libraries)[number];

const GROUPS = ['works', 'libraries'] as const;
const TEXTS: Record<string, string> = credits.texts;

export function LicenceList(): ReactElement {
  const t = useMessages(LICENCES);
  const [opened, setOpened] = useState<Credit | null>(null);
  return (
    <>
      {GROUPS.map((group) => (
        <Section key={group} title={t[group]}>
          <View className="rounded-row bg-fill px-4">
            {credits[group].map((credit, index) => (
              <Touchable
                key={credit.name}
                onPress={() => setOpened(credit)}
                className={classNames(
                  'flex-row items-center gap-2 border-line py-3',
                  index > 0 && 'border-t',
                )}
              >
                <View className="flex-1">
                  <Text language="en" weight="semibold">
                    {credit.name}
                  </Text>
                  <Text language="en" variant="small" tone="muted">
                    {credit.licence}
                  </Text>
                </View>
                <Icon name="chevron-right" tone="muted" />
              </Touchable>
            ))}
          </View>
        </Section>
      ))}
      {opened && (
        <Sheet open title={opened.name} onClose={() => setOpened(null)}>
          <Text language="en" weight="semibold">
            {opened.notice}
          </Text>
          <Text language="en" variant="small" tone="muted">
            {TEXTS[opened.licence]}
          </Text>
        </Sheet>
      )}
    </>
  );
}
