import { createHmac } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';

import type { Settings } from '../config/settings.ts';

/** HMAC, so that a database dump alone cannot be used to brute-force a code or an address. */
@Injectable()
export class KeyedHasher {
  constructor(private readonly config: ConfigService<Settings, true>) {}

  hashValues(...values: string[]): string {
    return createHmac('sha256', this.config.get<string>('JWT_SECRET'))
      .update(JSON.stringify(values))
      .digest('hex');
  }
}
