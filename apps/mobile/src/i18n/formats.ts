import {
  LEAP_YEAR,
  type Birthday,
  type Locale,
  type Span,
} from '@tsuyanote/shared';
import { format, isSameYear } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

const PATTERNS = {
  ja: {
    locale: ja,
    date: 'y年M月d日(E)',
    month: 'y年M月',
    monthName: 'M月',
    monthDay: 'M月d日',
    birthday: 'y年M月d日',
    visit: 'M/d',
    oldVisit: 'y/M/d',
    halfDayTime: 'aK:mm',
    // 午前10時 is too wide for the timeline's gutter.
    halfDayHour: 'H時',
  },
  en: {
    locale: enUS,
    date: 'EEE, MMM d, y',
    month: 'MMMM y',
    monthName: 'MMM',
    monthDay: 'MMM d',
    birthday: 'MMM d, y',
    visit: 'MMM d',
    oldVisit: 'MMM y',
    halfDayTime: 'h:mm a',
    halfDayHour: 'h a',
  },
};

// Beyond this age, a date without a year is ambiguous.
const OLD_VISIT_MS = 300 * 24 * 3_600_000;

const toTimeOfDay = (minute: number): Date =>
  new Date(LEAP_YEAR, 0, 1, 0, minute);

type DateInput = Date | number;

export type Formats = Record<
  | 'formatDate'
  | 'formatMonth'
  | 'formatMonthName'
  | 'formatWeekday'
  | 'formatTime',
  (date: DateInput) => string
> & {
  formatHour(hour: number): string;
  formatMinuteOfDay(minute: number): string;
  formatTimeSpan(span: Span): string;
  formatWeek(days: readonly Date[], today: Date): string;
  formatVisit(date: number, now: number): string;
  formatBirthday(birthday: Birthday): string;
  formatYen(amount: number | null): string;
};

export function createFormats(language: Locale, uses24Hours: boolean): Formats {
  const { locale, ...patterns } = PATTERNS[language];
  const createFormatter =
    (pattern: string) =>
    (date: DateInput): string =>
      format(date, pattern, { locale });
  const formatTime = createFormatter(
    uses24Hours ? 'H:mm' : patterns.halfDayTime,
  );
  const formatMonthDay = createFormatter(patterns.monthDay);

  return {
    formatDate: createFormatter(patterns.date),
    formatMonth: createFormatter(patterns.month),
    formatMonthName: createFormatter(patterns.monthName),
    formatWeekday: createFormatter('E'),
    formatTime,
    formatHour: (hour) =>
      uses24Hours
        ? `${hour}:00`
        : format(toTimeOfDay(hour * 60), patterns.halfDayHour),
    formatMinuteOfDay: (minute) => formatTime(toTimeOfDay(minute)),
    formatTimeSpan: ({ start, end }) =>
      `${formatTime(start)}–${formatTime(end)}`,
    formatWeek(days, today) {
      const isThisYear = days.some((day) => isSameYear(day, today));
      return `${(isThisYear ? formatMonthDay : createFormatter(patterns.birthday))(days[0])} – ${formatMonthDay(days[days.length - 1])}`;
    },
    formatVisit: (date, now) =>
      createFormatter(
        now - date > OLD_VISIT_MS ? patterns.oldVisit : patterns.visit,
      )(date),
    formatBirthday({ birthYear, birthMonth, birthDay }) {
      if (!birthMonth || !birthDay) return '';
      return (birthYear ? createFormatter(patterns.birthday) : formatMonthDay)(
        new Date(birthYear ?? LEAP_YEAR, birthMonth - 1, birthDay),
      );
    },
    formatYen: (amount) =>
      amount === null ? '' : `¥${amount.toLocaleString('en-US')}`,
  };
}
