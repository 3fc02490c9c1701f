import { z } from 'zod';

import { MAX_PRICE_YEN } from '../limits.ts';

export const priceSchema = z
  .int('bad_price')
  .min(0, 'bad_price')
  .max(MAX_PRICE_YEN, 'bad_price')
  .nullable();

/** A price as she types it. Blank is no price. */
export const typedPriceSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s,]/g, ''))
  .regex(/^(¥?\d+円?)?$/, 'bad_price')
  .transform((text) => (text ? Number(text.replace(/\D/g, '')) : null))
  .pipe(priceSchema);
