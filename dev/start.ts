import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import {
  concurrently,
  type Command,
  type ConcurrentlyCommandInput,
} from 'concurrently';

import { API_READY_MESSAGE } from '../apps/api/dev/ready.ts';
import { DEMO_LOGIN } from '../packages/shared/dev/demoLogin.ts';
import { DEV_APP_DIRECTORY, EXPO_OFFLINE_ENV } from './expo.ts';
import { DEV_DATABASE_URL } from './postgres.ts';
import { requireDatabase, requireFreePort } from './preflight.ts';

const NODE_COMMAND =
  'node --conditions=source --import @swc-node/register/esm-register';
const JWT_SECRET_PATH = '.data/jwt-secret';
const READY_MESSAGES: Record<string, string> = {
  api: API_READY_MESSAGE,
  app: 'Waiting on',
};

type BackendSetup = {
  commands: ConcurrentlyCommandInput[];
  appEnv: NodeJS.ProcessEnv;
  inboxHint: string;
};

const FAKE_BACKEND: BackendSetup = {
  commands: [],
  appEnv: { EXPO_PUBLIC_DEV_BACKEND: 'fake' },
  inboxHint: 'codes appear in the bar under the app',
};

/** Persisted, so that tokens stay valid across restarts. */
function loadJwtSecret(): string {
  mkdirSync('.data', { recursive: true });
  if (!existsSync(JWT_SECRET_PATH))
    writeFileSync(JWT_SECRET_PATH, randomBytes(32).toString('base64url'), {
      mode: 0o600,
    });
  return readFileSync(JWT_SECRET_PATH, 'utf8');
}

async function prepareRealBackend(appPort: number): Promise<BackendSetup> {
  const apiPort = await requireFreePort('PORT', 3000);
  const smtpPort = await requireFreePort('SMTP_PORT', 1025);
  const inboxPort = await requireFreePort('INBOX_PORT', 1080);
  await requireDatabase();

  const env = {
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}?ignoreTLS=true`,
    MAIL_FROM: 'Tsuyanote <no-reply@tsuyanote.test>',
    MEDIA_DIR: '.data/media',
    JWT_SECRET: loadJwtSecret(),
    // All interfaces, so that a phone on the same network can connect.
    HOST: process.env.HOST ?? '0.0.0.0',
    PORT: apiPort,
    ALLOWED_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
  };
  const watchCommand =
    'nodemon --quiet --ext ts --watch apps/api/src --watch packages/shared/src';
  return {
    commands: [
      {
        name: 'api',
        command: `${watchCommand} --exec "${NODE_COMMAND} apps/api/dev/main.ts"`,
        env,
      },
      {
        name: 'inbox',
        command: `${NODE_COMMAND} apps/api/dev/inbox.ts ${smtpPort} ${inboxPort}`,
      },
    ],
    appEnv: { EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    inboxHint: `http://localhost:${inboxPort}`,
  };
}

async function waitUntilReady({ name, stdout }: Command): Promise<void> {
  const message = READY_MESSAGES[name];
  if (!message) return;
  await new Promise<void>((resolve) =>
    stdout.subscribe((chunk) => String(chunk).includes(message) && resolve()),
  );
}

const appPort = await requireFreePort('APP_PORT', 8081);
const backend = process.argv.includes('--fake')
  ? FAKE_BACKEND
  : await prepareRealBackend(appPort);
const appCommand = {
  name: 'app',
  command: `expo start --port ${appPort}`,
  cwd: DEV_APP_DIRECTORY,
  env: { ...EXPO_OFFLINE_ENV, ...backend.appEnv },
};

const { commands, result } = concurrently([...backend.commands, appCommand], {
  killOthersOn: ['failure', 'success'],
});
result.catch(() => (process.exitCode = 1));

void Promise.all(commands.map(waitUntilReady)).then(() => {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  console.log(`
  Tsuyanote is running. Ctrl-C stops it.

  Browser     http://localhost:${appPort}
  Phone       in Expo Go, on the same Wi-Fi, open exp://${lanInterface?.address ?? '<this computer>'}:${appPort}
  Mail inbox  ${backend.inboxHint}
  Demo login  ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
`);
});
