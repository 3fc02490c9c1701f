import { pino } from 'pino';
import supertest from 'supertest';

import { readSettings } from '../../src/config/settings.ts';
import { serve } from '../../src/serve.ts';
import { createTestEnvironment } from './testEnvironment.ts';

/** Runs one in-process API for the test file. The returned object is populated in `beforeAll`. */
export function setUpApi(settings = {}) {
  const api = {
    logLines: [],
    post: (path, body) => supertest(api.url).post(path).send(body),
  };

  beforeAll(async () => {
    Object.assign(api, await createTestEnvironment());
    const logger = pino({}, { write: (line) => api.logLines.push(line) });
    api.app = await serve(readSettings({ ...api.env, ...settings }), logger);
    api.url = await api.app.getUrl();
  });

  afterAll(async () => {
    await api.app?.close();
    await api.destroy();
  });
  return api;
}
