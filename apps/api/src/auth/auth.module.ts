import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { PassportModule } from '@nestjs/passport';

import type { Settings } from '../config/settings.ts';
import { MailModule } from '../mail/mail.module.ts';
import { AuthController } from './auth.controller.ts';
import { CodesService } from './codes.service.ts';
import { PublicRateLimitGuard } from './guards/public-rate-limit.guard.ts';
import { SignedInGuard } from './guards/signed-in.guard.ts';
import { KeyedHasher } from './keyed-hasher.ts';
import { PasswordResetService } from './password-reset.service.ts';
import { RateLimitsService } from './rate-limits.service.ts';
import { SignInService } from './sign-in.service.ts';
import { SignUpService } from './sign-up.service.ts';
import { BearerStrategy } from './strategies/bearer.strategy.ts';
import { TokensService } from './tokens.service.ts';

@Module({
  imports: [
    MailModule,
    PassportModule,
    JwtModule.registerAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Settings, true>) => ({
        secret: config.get<string>('JWT_SECRET'),
      }),
    }),
  ],
  controllers: [AuthController],
  exports: [RateLimitsService],
  providers: [
    CodesService,
    KeyedHasher,
    PasswordResetService,
    RateLimitsService,
    SignUpService,
    SignInService,
    TokensService,
    BearerStrategy,
    { provide: APP_GUARD, useClass: PublicRateLimitGuard },
    { provide: APP_GUARD, useClass: SignedInGuard },
  ],
})
export class AuthModule {}
