import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { phrasesFor } from '@/catalogue/card-phrases';
import { styleById } from '@/catalogue/styles';
import { ExportStage } from '@/components/export/export-stage';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useCardDraft } from '@/hooks/use-card-draft';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { useSaveAndShare } from '@/hooks/use-save-and-share';
import { COMMON } from '@/i18n/common';
import { LANGUAGE_OPTIONS } from '@/i18n/language-names';
import { CARD, CARD_EDITOR } from '@/i18n/order-card';
import { STORAGE, wordTrouble } from '@/i18n/storage';
import { captureBase64, type Stage } from '@/services/export';
import { files } from '@/services/files';
import { saveCard, saveCardPicture } from '@/services/records';
import type { Failure } from '@/types/failure';
import type { Generation } from '@/types/generation';
import { CARD_FIELDS, type CardDraft, type CardField } from '@/types/order-card';
import { cardContent } from './card-content';
import { CardFieldEditor } from './card-field';
import { CARD_SIZE, layOutCard } from './card-layout';
import { CardPreview } from './card-preview';
import { OrderCard } from './order-card';
import { SalonView } from './salon-view';

function NotSaved({ failure, retry }: { failure: Failure; retry: () => void }): ReactElement {
  const language = useLanguage();
  const { message } = wordTrouble(STORAGE[language].troubles, failure);
  return (
    <Notice
      urgent
      icon="alert-circle-outline"
      tint="danger"
      title={CARD_EDITOR[language].notSaved}
      message={message}
    >
      <Button compact variant="outline" label={COMMON[language].retry} onPress={retry} />
    </Notice>
  );
}

export function CardEditor({
  generation,
  saved,
}: {
  generation: Generation;
  saved: CardDraft;
}): ReactElement {
  const t = useMessages(CARD_EDITOR);
  const appLanguage = useLanguage();
  const editing = useCardDraft(generation.id, saved);
  const { save, share, busy } = useSaveAndShare();
  const [isShowing, setShowing] = useState(false);
  const stage = useRef<Stage>(null);

  const page = useRef<ScrollView>(null);
  const fieldTops = useRef<Partial<Record<CardField, number>>>({});
  const [focused, setFocused] = useState<CardField>();
  const isTyping = useKeyboardOpen();
  useEffect(() => {
    if (isTyping && focused) page.current?.scrollTo({ y: fieldTops.current[focused] });
  }, [isTyping, focused]);

  const style = styleById(generation.styleId);
  const content = cardContent(generation, editing.draft, editing.draft.language ?? appLanguage);
  const card = <OrderCard content={content} layout={layOutCard(content)} />;

  async function exportCard(): Promise<string | null> {
    await saveCard(generation.id, editing.draft);
    const png = await captureBase64(stage, { ...CARD_SIZE, format: 'png' });
    return files.uri(await saveCardPicture(generation.id, png));
  }

  const footer = (
    <>
      {editing.saveFailure && <NotSaved failure={editing.saveFailure} retry={editing.saveAgain} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="tray-arrow-down"
          label={t.save}
          busy={busy === 'save'}
          onPress={() => save(exportCard)}
          className="grow-[3]"
        />
        <Button
          variant="outline"
          icon="export-variant"
          label={t.share}
          busy={busy === 'share'}
          onPress={() => share(exportCard)}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <>
      <Screen
        backdrop
        title={CARD[appLanguage].title}
        actions={isTyping && <IconButton icon="check" label={t.doneTyping} onPress={Keyboard.dismiss} />}
        scrollRef={page}
        footer={!isTyping && footer}
      >
        <View className="gap-3">
          <CardPreview label={t.preview(content.styleName)}>{card}</CardPreview>
          <Button
            compact
            variant="outline"
            icon="arrow-expand"
            label={t.show}
            onPress={() => setShowing(true)}
            className="self-center"
          />
        </View>
        {CARD_FIELDS.map((field) => (
          <CardFieldEditor
            key={field}
            field={field}
            phrases={style ? phrasesFor(style, field) : []}
            editing={editing}
            onFocus={() => setFocused(field)}
            onPlaced={(y) => (fieldTops.current[field] = y)}
          />
        ))}
        <View className="gap-1.5">
          <Text weight="semibold">{t.language}</Text>
          <SegmentedControl
            label={t.language}
            options={LANGUAGE_OPTIONS}
            value={content.language}
            onChange={editing.setLanguage}
          />
          <Text variant="small" tone="muted">
            {t.languageHint}
          </Text>
        </View>
      </Screen>
      <ExportStage ref={stage} {...CARD_SIZE}>
        {card}
      </ExportStage>
      {isShowing && <SalonView content={content} onClose={() => setShowing(false)} />}
    </>
  );
}
