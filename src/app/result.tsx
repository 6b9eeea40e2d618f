import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NoResult } from '@/components/result/no-result';
import { ResultScreen } from '@/components/result/result-screen';
import { useGeneration } from '@/hooks/use-generation';

export default function ResultRoute(): ReactElement {
  const { generation, ...query } = useGeneration(useLocalSearchParams<{ id?: string }>().id);
  return generation ? <ResultScreen key={generation.id} generation={generation} /> : <NoResult {...query} />;
}
