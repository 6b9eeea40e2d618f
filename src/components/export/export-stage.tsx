import {
  createContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/config/theme';
import { px, type Stage } from '@/services/export';
import type { Size } from '@/types/size';

const OFF_SCREEN = 10_000;

/** What the stage's pictures are still waiting for. */
export const StageLoads = createContext(new Set<Promise<void>>());

interface ExportStageProps extends Size {
  ref: Ref<Stage>;
  children: ReactNode;
}

const nextFrame = (): Promise<number> => new Promise((resolve) => requestAnimationFrame(resolve));

/** The full-size copy of a picture to be exported, kept off the screen. Size what is on it with `px`. */
export function ExportStage({ ref, width, height, children }: ExportStageProps): ReactElement {
  const view = useRef<View>(null);
  const [loads] = useState(() => new Set<Promise<void>>());

  useImperativeHandle(ref, () => ({
    async whenReady() {
      do {
        await Promise.all(loads);
        await nextFrame();
      } while (loads.size > 0);
      if (!view.current) throw new Error('The stage was closed while its pictures loaded');
      return view.current;
    },
  }));

  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        top: 0,
        left: -OFF_SCREEN,
        height: 0,
        overflow: 'hidden',
        pointerEvents: 'none',
      }}
    >
      <View
        ref={view}
        collapsable={false}
        style={{ width: px(width), height: px(height), backgroundColor: PALETTES.light.paper }}
      >
        <StageLoads value={loads}>{children}</StageLoads>
      </View>
    </View>
  );
}
