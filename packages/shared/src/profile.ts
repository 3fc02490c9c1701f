import { z } from 'zod';

import { instantSchema, rowIdentityShape } from './fields.ts';

export const LOCALES = ['ja', 'en'] as const;
export const CALENDAR_VIEWS = ['day', 'week'] as const;

export type Locale = (typeof LOCALES)[number];
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const localeSchema = z.enum(LOCALES, 'bad_choice');

export const profileBodySchema = z.object({
  ownerId: rowIdentityShape.ownerId,
  locale: localeSchema,
  calendarView: z.enum(CALENDAR_VIEWS, 'bad_choice'),
  updatedAt: instantSchema,
});

export type ProfileBody = z.output<typeof profileBodySchema>;
export type Preferences = Omit<ProfileBody, 'ownerId'>;
export type Profile = Preferences & {
  id: string;
  email: string;
  createdAt: string;
};
