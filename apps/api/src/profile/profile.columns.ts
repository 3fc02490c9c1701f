import { users } from '../database/account.tables.ts';

export const profileColumns = {
  id: users.id,
  email: users.email,
  locale: users.locale,
  calendarView: users.calendarView,
  createdAt: users.createdAt,
  updatedAt: users.updatedAt,
};
