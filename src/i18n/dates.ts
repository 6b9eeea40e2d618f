import type { Language } from '@/types/language';

const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };

const FORMATS = {
  time: { hour: '2-digit', minute: '2-digit' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
  dayInTokyo: { day: 'numeric', month: 'long', timeZone: 'Asia/Tokyo' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Making a formatter is slow on Android, and History asks once a row. */
const formatters: Record<string, Intl.DateTimeFormat> = {};

export function formatDate(at: number | string, format: keyof typeof FORMATS, language: Language): string {
  const date = new Date(at);
  // A formatter keeps the time zone that it was made in, and phones travel.
  const key = `${language} ${format} ${date.getTimezoneOffset()}`;
  formatters[key] ??= new Intl.DateTimeFormat(LOCALES[language], FORMATS[format]);
  return formatters[key].format(date);
}
