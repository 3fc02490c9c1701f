import { createSecretKey } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';

import type { Settings } from '../../config/settings.ts';
import type { Caller } from '../decorators/caller.decorator.ts';
import { TokensService, type TokenClaims } from '../tokens.service.ts';

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(
    config: ConfigService<Settings, true>,
    private readonly tokens: TokensService,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // jsonwebtoken parses a string key on every request. It accepts a KeyObject, which these types omit.
      secretOrKey: createSecretKey(
        config.get<string>('JWT_SECRET'),
        'utf8',
      ) as unknown as Buffer,
      algorithms: ['HS256'],
    });
  }

  validate(claims: TokenClaims): Promise<Caller> {
    return this.tokens.authenticateClaims(claims);
  }
}
