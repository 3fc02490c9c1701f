import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  addressSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
  verifySchema,
  type AddressRequest,
  type Grant,
  type ResetRequest,
  type SignInRequest,
  type SignUpRequest,
  type VerifyRequest,
} from '@tsuyanote/shared';

import { SignInId } from './decorators/caller.decorator.ts';
import { Public } from './decorators/public.decorator.ts';
import { PasswordResetService } from './password-reset.service.ts';
import { SignInService } from './sign-in.service.ts';
import { SignUpService } from './sign-up.service.ts';
import { TokensService } from './tokens.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly passwordResets: PasswordResetService,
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
    return this.signUps.startSignUp(body);
  }

  @Public()
  @Post('verify')
  @HttpCode(200)
  verifySignUp(
    @Body({ schema: verifySchema }) body: VerifyRequest,
  ): Promise<Grant> {
    return this.signUps.verifySignUp(body);
  }

  @Public()
  @Post('login')
  @HttpCode(200)
  signIn(
    @Body({ schema: signInSchema }) body: SignInRequest,
    @Ip() ip: string,
  ): Promise<Grant> {
    return this.signIns.signIn(body, ip);
  }

  @Public()
  @Post('resend')
  @HttpCode(202)
  resendCode(
    @Body({ schema: addressSchema }) body: AddressRequest,
  ): Promise<void> {
    return this.signUps.resendCode(body.email);
  }

  @Public()
  @Post('reset/request')
  @HttpCode(202)
  requestReset(
    @Body({ schema: addressSchema }) body: AddressRequest,
  ): Promise<void> {
    return this.passwordResets.requestReset(body.email);
  }

  @Public()
  @Post('reset/confirm')
  @HttpCode(200)
  confirmReset(
    @Body({ schema: resetSchema }) body: ResetRequest,
  ): Promise<Grant> {
    return this.passwordResets.confirmReset(body);
  }

  @Post('logout')
  @HttpCode(204)
  signOut(@SignInId() signInId: string): Promise<void> {
    return this.tokens.revoke(signInId);
  }
}
