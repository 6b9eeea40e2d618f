import { byName } from './order';
import { passesTag, type Tag } from './tags';
import type { Length, Mood, Style } from './types';

export const TIME_LIMITS = [5, 15, Infinity];

const POINTS = { length: 3, mood: 2, time: 2, creative: -5 };
const SHORTLIST = 10;

export interface Wishes {
  length: Length;
  moods: readonly Mood[];
  maxMinutes: number;
  tag: Tag;
}

export interface Match {
  style: Style;
  score: number;
  lengthMatches: boolean;
  matchingMoods: Mood[];
  withinTime: boolean;
}

function judge(style: Style, wishes: Wishes): Match {
  const lengthMatches = style.length === wishes.length;
  const matchingMoods = style.moods.filter((mood) => wishes.moods.includes(mood));
  const withinTime = style.stylingMinutes <= wishes.maxMinutes;
  const tooCreative = style.isCreative && !wishes.moods.includes('edgy');
  const score =
    (lengthMatches ? POINTS.length : 0) +
    matchingMoods.length * POINTS.mood +
    (withinTime ? POINTS.time : 0) +
    (tooCreative ? POINTS.creative : 0);
  return { style, score, lengthMatches, matchingMoods, withinTime };
}

/** Ties go by the English name, so the same wishes give the same ten in either language. */
export function findStyles(styles: readonly Style[], wishes: Wishes): Match[] {
  return styles
    .filter((style) => passesTag(style, wishes.tag))
    .map((style) => judge(style, wishes))
    .sort((a, b) => b.score - a.score || byName(a.style, b.style))
    .slice(0, SHORTLIST);
}
