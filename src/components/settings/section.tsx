import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '@/components/ui/section-header';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
