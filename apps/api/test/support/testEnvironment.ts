import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
} from '../../../../dev/postgres.ts';
import { startMailbox } from './mailbox.ts';

/** Creates an isolated database, SMTP server and media directory for one API. */
export async function createTestEnvironment() {
  const databaseName = `tsuyanote_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const mailbox = await startMailbox();
  const env = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Tsuyanote <no-reply@example.test>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'tsuyanote-media-')),
    JWT_SECRET: randomBytes(32).toString('base64url'),
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const runSql = (text, values = []) =>
    runQuery(env.DATABASE_URL, text, values);

  return {
    databaseName,
    env,
    mailbox,
    runSql,
    resetRateLimits: () => runSql('delete from rate_limits'),
    expireResendCooldown: () =>
      runSql("delete from rate_limits where key like 'mailCooldown:%'"),
    listMediaPaths: async (id) =>
      (await readdir(env.MEDIA_DIR, { recursive: true })).filter((path) =>
        path.includes(id),
      ),
    async destroy() {
      await mailbox.stop();
      await dropDatabase(databaseName);
      await rm(env.MEDIA_DIR, { recursive: true });
    },
  };
}
