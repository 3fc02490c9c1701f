import { readSettings } from './config/settings.ts';
import { serve } from './serve.ts';

try {
  const app = await serve(readSettings(process.env));
  app.enableShutdownHooks();
} catch (error) {
  console.error(`Tsuyanote cannot start. ${(error as Error).message}`);
  process.exit(1);
}
