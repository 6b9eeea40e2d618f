import { formatDate } from '@/i18n/dates';
import { HISTORY } from '@/i18n/history';
import type { Language } from '@/types/language';

interface Day<T> {
  key: string;
  title: string;
  data: T[];
}

function dayTitle(day: Date, today: Date, language: Language): string {
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (day.toDateString() === today.toDateString()) return HISTORY[language].today;
  if (day.toDateString() === yesterday.toDateString()) return HISTORY[language].yesterday;
  return formatDate(day.getTime(), day.getFullYear() === today.getFullYear() ? 'weekday' : 'date', language);
}

/** Splits entries, already in order, by the device's calendar day. */
export function groupByDay<T extends { createdAt: number }>(
  entries: T[],
  language: Language,
  today = new Date(),
): Day<T>[] {
  const days: Day<T>[] = [];
  for (const entry of entries) {
    const date = new Date(entry.createdAt);
    const key = date.toDateString();
    const last = days.at(-1);
    if (last?.key === key) last.data.push(entry);
    else days.push({ key, title: dayTitle(date, today, language), data: [entry] });
  }
  return days;
}
