import { useRef, type ReactElement } from 'react';
import { surprise } from '@/catalogue/collections';
import type { Style } from '@/catalogue/types';
import { openStyle } from '@/components/catalogue/links';
import { Button } from '@/components/ui/button';
import { useMessages } from '@/hooks/use-messages';
import { useTaggedStyles } from '@/hooks/use-tagged-styles';
import { COLLECTIONS } from '@/i18n/collections';

export function SurpriseButton({
  styles,
  className,
}: {
  styles: readonly Style[];
  className?: string;
}): ReactElement {
  const t = useMessages(COLLECTIONS);
  const choices = useTaggedStyles(styles);
  const previous = useRef<Style>(undefined);

  function roll(): void {
    previous.current = surprise(choices, previous.current, Math.random());
    openStyle(previous.current);
  }

  return <Button label={t.surpriseMe} icon="dice-5" onPress={roll} className={className} />;
}
