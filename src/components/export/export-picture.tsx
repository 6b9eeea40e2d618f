import { use, useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { Image, View, type ImageSourcePropType, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { PALETTES } from '@/config/theme';
import { useStoredUri } from '@/hooks/use-stored-uri';
import { px } from '@/services/export';
import { StageLoads } from './export-stage';

interface ExportPictureProps {
  /** A stored file, or else a bundled `source`. */
  path?: string;
  source?: ImageSourcePropType;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

const FRAME: ViewStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  backgroundColor: PALETTES.light['paper-fill'],
};

function useHoldsCapture(isLoading: boolean): void {
  const loads = use(StageLoads);
  useLayoutEffect(() => {
    if (!isLoading) return;
    let release: () => void;
    const load = new Promise<void>((resolve) => (release = resolve));
    loads.add(load);
    return () => {
      loads.delete(load);
      release();
    };
  }, [isLoading, loads]);
}

function Frame({ path, source, fit = 'cover', style }: ExportPictureProps): ReactElement {
  const uri = useStoredUri(path);
  const [outcome, setOutcome] = useState<'loaded' | 'failed'>();
  // The web's Image loads again whenever it is given a new handler.
  const onLoad = useCallback(() => setOutcome('loaded'), []);
  const onError = useCallback(() => setOutcome('failed'), []);
  const isMissing = uri === null || outcome === 'failed';
  const shown = uri ? { uri } : source;
  useHoldsCapture(!isMissing && outcome === undefined);

  return (
    <View style={[FRAME, style]}>
      {isMissing && <Icon name="image-off-outline" size={px(72)} colour={PALETTES.light['paper-muted']} />}
      {!isMissing && shown !== undefined && (
        // React Native's own Image, since the web capture ignores expo-image's contentFit.
        <Image
          source={shown}
          resizeMode={fit}
          fadeDuration={0}
          style={{ position: 'absolute', width: '100%', height: '100%' }}
          onLoad={onLoad}
          onError={onError}
        />
      )}
    </View>
  );
}

/** A picture that fills its frame on a stage. A capture waits until it has loaded. */
export function ExportPicture(props: ExportPictureProps): ReactElement {
  return <Frame key={props.path} {...props} />;
}
