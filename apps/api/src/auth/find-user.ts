import { eq } from 'drizzle-orm';

import { users } from '../database/account.tables.ts';
import type { Queryable } from '../database/database.ts';

export async function findUserByEmail(
  orm: Queryable,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await orm.select().from(users).where(eq(users.email, email));
  return user;
}
