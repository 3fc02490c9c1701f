import { PASSWORD_LIMITS } from '@tsuyanote/shared';
import bcrypt from 'bcrypt';

const COST = 12;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, COST);
}

export async function passwordMatches(
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  // bcrypt would ignore the excess, and so accept a wrong password.
  if (Buffer.byteLength(password) > PASSWORD_LIMITS.mostBytes) return false;
  if (hash) return bcrypt.compare(password, hash);
  // An unknown address takes as long as a known one.
  await hashPassword(password);
  return false;
}
