import { pino } from 'pino';

import { readSettings } from '../src/config/settings.ts';
import { serve } from '../src/serve.ts';
import { API_READY_MESSAGE } from './ready.ts';
import { seedDemoSalon } from './seed.ts';

await seedDemoSalon(
  await serve(readSettings(process.env), pino({ level: 'warn' })),
);
console.log(API_READY_MESSAGE);
