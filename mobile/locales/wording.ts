import { FORMER_MEMBER, dayOf, shiftDay, startOfDay, type Language } from '@janitorial/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import type { core } from 'zod';
import type { FailureCode } from '@/services/api/failure';

const MINUTE_MS = 60_000;
const MINUTES_A_DAY = 24 * 60;

export interface Wording {
  t: TFunction;
  language: Language;
  /** "Thu, Jan 7", with the year if it is not this one. */
  formatDay(day: string): string;
  /** "today", "on Thursday" or "on Jan 21", to end a sentence with. */
  phraseDay(day: string, now: Date): string;
  /** The time of day, and the day too unless it is today. */
  formatMoment(moment: string | number, now: Date): string;
  formatAge(moment: string, now: Date): string;
  formatMinutes(minutes: number): string;
  formatName(name: string): string;
  describeFailure(code: FailureCode): string;
  describeIssue(issue: core.$ZodIssue): string;
}

export function createWording(t: TFunction, language: Language, region?: string | null): Wording {
  const locale = region ? `${language}-${region}` : language;
  // Days are formatted as UTC midnights, so no time zone can shift them, also if the device's changes.
  const formatter = (options: Intl.DateTimeFormatOptions): ((day: string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (day) =>
      (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(
        new Date(day),
      );
  };
  const weekday = formatter({ weekday: 'long' });
  const thisYears = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const otherYears = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

  const formatDay = (day: string): string =>
    startOfDay(day).getFullYear() === new Date().getFullYear() ? thisYears(day) : otherYears(day);

  return {
    t,
    language,
    formatDay,
    phraseDay(day, now) {
      const today = dayOf(now);
      if (day === today) return t('time.today');
      if (day === shiftDay(today, 1)) return t('time.tomorrow');
      const isThisWeek = day > today && day < shiftDay(today, 7);
      return isThisWeek
        ? t('time.onWeekday', { day: weekday(day) })
        : t('time.onDate', { day: formatDay(day) });
    },
    formatMoment(moment, now) {
      const date = new Date(moment);
      const time = lightFormat(date, 'HH:mm');
      return dayOf(date) === dayOf(now) ? time : `${time}, ${formatDay(dayOf(date))}`;
    },
    formatAge(moment, now) {
      const minutes = Math.floor((now.getTime() - Date.parse(moment)) / MINUTE_MS);
      if (minutes < 1) return t('time.justNow');
      if (minutes < 60) return t('time.minutesAgo', { count: minutes });
      if (minutes < MINUTES_A_DAY) return t('time.hoursAgo', { count: Math.floor(minutes / 60) });
      return t('time.daysAgo', { count: Math.floor(minutes / MINUTES_A_DAY) });
    },
    formatMinutes: (minutes) => t('time.minutes', { minutes }),
    formatName: (name) => (name === FORMER_MEMBER ? t('common.formerMember') : name),
    describeFailure: (code) => t(`failure.${code}`),
    describeIssue(issue) {
      if (issue.code === 'too_small' && issue.origin === 'string') {
        return issue.minimum > 1
          ? t('field.tooShort', { limit: issue.minimum })
          : t('field.required');
      }
      if (issue.code === 'too_big' && issue.origin === 'string')
        return t('field.tooLong', { limit: issue.maximum });
      if (issue.code === 'invalid_format' && issue.format === 'email') return t('field.email');
      return t('field.invalid');
    },
  };
}
