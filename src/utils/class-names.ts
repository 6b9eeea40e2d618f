import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: { theme: { borderRadius: ['photo', 'row', 'card', 'sheet', 'bar'] } },
});

/** Joins class names; where two set the same thing, the later wins. */
export function classNames(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
