import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/screen';
import { GUTTER } from '@/config/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLookName } from '@/hooks/use-look-name';
import { useMessages } from '@/hooks/use-messages';
import { useViewport } from '@/hooks/use-viewport';
import { RESULT } from '@/i18n/result';
import type { Generation } from '@/types/generation';
import { Comparison } from './comparison';
import { Disclaimer } from './disclaimer';
import { ResultActions } from './result-actions';

/** The header, the controls and the disclaimer, at the usual text size. */
const AROUND_THE_PICTURE = 368;
/** On a short screen the page scrolls before the picture gets smaller than this. */
const LEAST_PICTURE_HEIGHT = 296;

export function ResultScreen({ generation }: { generation: Generation }): ReactElement {
  const title = useLookName()(generation);
  const { width, height } = useViewport();
  const { top, bottom } = useSafeAreaInsets();
  const room = {
    width: width - 2 * GUTTER,
    height: Math.max(height - top - bottom - AROUND_THE_PICTURE, LEAST_PICTURE_HEIGHT),
  };
  useAnnouncement(useMessages(RESULT).ready(title));

  return (
    <Screen title={title} footer={<Disclaimer />} contentClassName="gap-3 py-0">
      <Comparison generation={generation} room={room} />
      <ResultActions generation={generation} />
    </Screen>
  );
}
