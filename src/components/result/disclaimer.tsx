import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';

export function Disclaimer(): ReactElement {
  return (
    <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} className="text-center">
      {useMessages(COMMON).disclaimer}
    </Text>
  );
}
