import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  signInSchema,
  signUpSchema,
  verifySchema,
  type Grant,
  type SignInRequest,
  type SignUpRequest,
  type VerifyRequest,
} from '@tsuyanote/shared';

import { SignInId } from './decorators/caller.decorator.ts';
import { Public } from './decorators/public.decorator.ts';
import { SignInService } from './sign-in.service.ts';
import { SignUpService } from './sign-up.service.ts';
import { TokensService } from './tokens.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signUps: SignUpService,
    private readonly signIns: SignInService,
    private readonly tokens: TokensService,
  ) {}

  @Public()
  @Post('signup')
  @HttpCode(202)
  signUp(
    @Body({ schema: signUpSchema }) body: SignUpRequest,
  ): Promise<{ signupId: string }> {
    return this.signUps.begin(body);
  }

  @Public()
  @Post('verify')
  @HttpCode(200)
  verify(@Body({ schema: verifySchema }) body: VerifyRequest): Promise<Grant> {
    return this.signUps.verify(body);
  }

  @Public()
  @Post('login')
  @HttpCode(200)
  signIn(@Body({ schema: signInSchema }) body: SignInRequest): Promise<Grant> {
    return this.signIns.signIn(body);
  }

  @Post('logout')
  @HttpCode(204)
  signOut(@SignInId() signInId: string): Promise<void> {
    return this.tokens.revoke(signInId);
  }
}
