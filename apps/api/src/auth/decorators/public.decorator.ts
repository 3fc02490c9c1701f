import { Reflector } from '@nestjs/core';

/** Opens a route to callers with no token. Every other route is guarded. */
export const Public = Reflector.createDecorator<void, boolean>({
  transform: () => true,
});
