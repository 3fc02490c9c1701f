import { Reflector } from '@nestjs/core';

/** Exempts a public route from the per-IP request limit. */
export const SkipRateLimit = Reflector.createDecorator<void, boolean>({
  transform: () => true,
});
