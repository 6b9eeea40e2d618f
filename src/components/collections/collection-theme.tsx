import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLLECTION_COLOURS, posterColours, type CollectionKey } from '@/config/collection-colours';
import { PALETTES, type Palette } from '@/config/theme';
import { useScheme } from '@/hooks/use-theme';
import { classNames } from '@/utils/class-names';

interface ThemedProps {
  collection: CollectionKey;
  className?: string;
  children: ReactNode;
}

function tokenOverrides(colours: Partial<Palette>): ReturnType<typeof vars> {
  const channelsOf = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return vars(
    Object.fromEntries(Object.entries(colours).map(([token, hex]) => [`--${token}`, channelsOf(hex)])),
  );
}

/** Redefines the theme's tokens, so that the kit inside it wears a collection's colours. */
export function CollectionTheme({ collection, className, children }: ThemedProps): ReactElement {
  const scheme = useScheme();
  const tokens = useMemo(() => {
    const colours = COLLECTION_COLOURS[collection];
    const [primary, onPrimary] =
      scheme === 'light' ? [colours.deep, colours.light] : [colours.bright, colours.dark];
    return tokenOverrides({
      canvas: colours[scheme],
      primary,
      'on-primary': onPrimary,
      'fill-strong': PALETTES[scheme][scheme === 'light' ? 'surface' : 'fill-strong'],
    });
  }, [collection, scheme]);
  return (
    <View className={classNames('bg-canvas', className)} style={tokens}>
      {children}
    </View>
  );
}

/** A card in a collection's two strong colours. Text and buttons inside it follow. */
export function Poster({ collection, className, children }: ThemedProps): ReactElement {
  const tokens = useMemo(() => {
    const { ground, ink } = posterColours(collection);
    return tokenOverrides({ canvas: ground, ink, muted: ink, primary: ink, 'on-primary': ground });
  }, [collection]);
  return (
    <View
      className={classNames('overflow-hidden rounded-card border border-ink/15 bg-canvas', className)}
      style={tokens}
    >
      {children}
    </View>
  );
}
