import { router } from 'expo-router';
import type { AgeGroup, Category, Era, Style } from '@/catalogue/types';
import { useBrowsing, type Selection } from '@/stores/browsing';

export function openStyle({ id }: Style): void {
  router.push(`/style/${id}`);
}

export function openCategory(category: Category): void {
  router.push(category === 'retro' ? '/eras' : `/collection/${category}`);
}

export function openEra(era: Era): void {
  router.push(`/eras?era=${era}`);
}

export function openAgeGroup(group: AgeGroup): void {
  router.push(`/age/${group}`);
}

/** Shows the Styles tab with just this selection. */
export function browse(selection?: Partial<Selection>): void {
  useBrowsing.getState().startOver(selection);
  router.navigate('/styles');
}
