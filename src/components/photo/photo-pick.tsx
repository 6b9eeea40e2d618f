import type { HairColour } from '@contract/hair-colours';
import { startTransition, useState, type ReactElement } from 'react';
import { styleText } from '@/catalogue/styles';
import type { Style } from '@/catalogue/types';
import { Button } from '@/components/ui/button';
import { Picture } from '@/components/ui/picture';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/spinner';
import { stylePicture } from '@/config/style-pictures';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { usePhotoPick } from '@/hooks/use-photo-pick';
import { useStartTryOn } from '@/hooks/use-start-try-on';
import { PHOTO } from '@/i18n/photo';
import { keepLastPhoto } from '@/services/photo/last-photo';
import type { PhotoSource } from '@/services/photo/types';
import { showToast } from '@/services/toast';
import { ColourPicker } from './colour-picker';
import { FrameEditor } from './frame-editor';
import { PhotoInvitation } from './photo-invitation';
import { CheckingPreview, PhotoPreview } from './photo-preview';
import { PhotoRefusal } from './photo-refusal';
import { SampleRow } from './sample-row';
import { SourceButtons } from './source-buttons';

export function PhotoPick({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(PHOTO);
  const title = styleText(hairstyle, useLanguage()).name;
  const startTryOn = useStartTryOn();
  const { activity, awaited, photo, refusal, pick, check, dismissRefusal, reframe, forgetLast } =
    usePhotoPick();
  const [colour, setColour] = useState<HairColour>('keep');
  const [isAdjusting, setAdjusting] = useState(false);

  const pickFrom = (source: PhotoSource): void => void pick(source, hairstyle.id);
  const page = { title, backdrop: true, contentClassName: 'gap-4 pb-2' };

  if (activity === 'restoring') {
    return (
      <Screen {...page}>
        <LoadingState />
      </Screen>
    );
  }

  if (activity === 'checking' || refusal || !photo) {
    return (
      <Screen {...page} footer={<SourceButtons awaited={awaited} onPick={pickFrom} />}>
        {activity === 'checking' ? (
          <CheckingPreview />
        ) : (
          <>
            {refusal ? (
              <PhotoRefusal failure={refusal} onKeepPrevious={photo ? dismissRefusal : undefined} />
            ) : (
              <PhotoInvitation styleId={hairstyle.id} />
            )}
            <SampleRow onChoose={check} />
          </>
        )}
      </Screen>
    );
  }

  const confirm = (): void => {
    if (photo.origin === 'new') void keepLastPhoto(photo.jpeg.base64);
    startTryOn({ styleId: hairstyle.id, colour, photo: photo.jpeg });
  };
  // As a transition it cannot overtake the reframed photo, so the old one is never uncovered.
  const closeEditor = (): void => startTransition(() => setAdjusting(false));
  const forget = (): void => {
    forgetLast().catch(() => showToast({ kind: 'error', message: t.forgetFailed }));
  };

  return (
    <Screen
      {...page}
      actions={<Picture source={stylePicture(hairstyle.id)} className="mr-2.5 h-11 w-[34px] rounded-lg" />}
      footer={
        <Button
          variant="accent"
          label={t.confirm}
          accessibilityHint={t.confirmHint}
          cost={1}
          disabled={awaited !== null}
          onPress={confirm}
        />
      }
    >
      <PhotoPreview photo={photo} onAdjust={() => setAdjusting(true)} onForget={forget} />
      <SourceButtons secondary awaited={awaited} onPick={pickFrom} />
      <ColourPicker photo={photo.jpeg} chosen={colour} onChoose={setColour} />
      <SampleRow onChoose={check} />
      {isAdjusting && photo.origin === 'new' && (
        <FrameEditor photo={photo} onApply={reframe} onClose={closeEditor} />
      )}
    </Screen>
  );
}
