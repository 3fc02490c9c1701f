import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import { Public } from '../decorators/public.decorator.ts';
import { SkipRateLimit } from '../decorators/skip-rate-limit.decorator.ts';
import { RateLimitsService } from '../rate-limits.service.ts';

@Injectable()
export class PublicRateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    if (
      this.reflector.get(Public, handler) &&
      !this.reflector.get(SkipRateLimit, handler)
    ) {
      const { ip = '' } = context.switchToHttp().getRequest<Request>();
      await this.rateLimits.consumePoints({ publicRequest: [ip] });
    }
    return true;
  }
}
