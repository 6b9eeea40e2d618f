import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { StoredPicture } from '@/components/history/stored-picture';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TINTS } from '@/components/ui/tones';
import { useMessages } from '@/hooks/use-messages';
import { useScreenWakeLock } from '@/hooks/use-screen-wake-lock';
import { COMMON } from '@/i18n/common';
import { classNames } from '@/utils/class-names';
import type { CardContent } from './card-content';

function Pictures({ picture, references, forFun }: CardContent): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="flex-[5]">
        <StoredPicture path={picture.path} label={picture.label} className="min-h-72 flex-1 rounded-card" />
        <Badge
          label={forFun ?? picture.label}
          tint={forFun ? 'fun' : 'on-scrim'}
          className="absolute bottom-2 left-2"
        />
      </View>
      <View className="flex-[2] gap-2">
        {references.map(({ source, label }) => (
          <View key={label} className="gap-1">
            <Picture source={source} className="aspect-[3/4] w-full rounded-photo" />
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Notes({ notes, language }: CardContent): ReactElement[] {
  return notes.map(({ label, text, icon, tint }) => (
    <View key={label} className={classNames('gap-1 rounded-card px-4 py-3', TINTS[tint])}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} tone={tint} size={20} />
        <Text language={language} weight="bold" tone={tint} className="shrink">
          {label}
        </Text>
      </View>
      <Text language={language} variant="title" weight="semibold">
        {text}
      </Text>
    </View>
  ));
}

function Facts({ facts, language }: CardContent): ReactElement {
  return (
    <View>
      {facts.map(({ label, value, swatch }) => (
        <View key={label} className="flex-row items-center gap-2 border-b border-line py-2.5">
          <Text language={language} weight="semibold" tone="accent" className="min-w-16">
            {label}
          </Text>
          {swatch !== undefined && (
            <View className="h-6 w-6 rounded-full border border-line" style={{ backgroundColor: swatch }} />
          )}
          <Text language={language} variant="title" weight="semibold" className="flex-1">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The card set again for the whole screen: shrunk to a phone's width, it is too small for arm's length. */
export function SalonView({ content, onClose }: { content: CardContent; onClose: () => void }): ReactElement {
  const t = useMessages(COMMON);
  useScreenWakeLock();

  const header = (
    <View className="w-full max-w-app flex-row items-center gap-2 self-center py-2 pl-4 pr-2">
      <Text
        role="heading"
        language={content.language}
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {content.styleName}
      </Text>
      <IconButton icon="close" label={t.close} onPress={onClose} />
    </View>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={content.styleName}
      onRequestClose={onClose}
    >
      <Screen backdrop header={header} contentClassName="w-full max-w-app gap-3 self-center pt-0">
        <Pictures {...content} />
        <Notes {...content} />
        <Facts {...content} />
        <Text language={content.language} variant="small" tone="muted">
          {content.disclaimer}
        </Text>
      </Screen>
    </Modal>
  );
}
