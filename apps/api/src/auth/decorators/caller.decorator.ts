import { createParamDecorator, type ExecutionContext } from '@nestjs/common';

export type Caller = { userId: string; signInId: string };

function callerOf(context: ExecutionContext): Caller {
  return context.switchToHttp().getRequest<{ user: Caller }>().user;
}

export const OwnerId = createParamDecorator(
  (_: unknown, context): string => callerOf(context).userId,
);

export const SignInId = createParamDecorator(
  (_: unknown, context): string => callerOf(context).signInId,
);
