import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';

import { ApiError } from '../../http/api-error.ts';
import { Public } from '../decorators/public.decorator.ts';

@Injectable()
export class SignedInGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  canActivate(
    context: ExecutionContext,
  ): ReturnType<CanActivate['canActivate']> {
    return (
      this.reflector.get(Public, context.getHandler()) ||
      super.canActivate(context)
    );
  }

  handleRequest<User>(error: Error | null, user: User | false): User {
    if (error) throw error;
    if (!user) throw new ApiError('unauthorized');
    return user;
  }
}
