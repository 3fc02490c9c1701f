import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import nodemailer, { type Transporter } from 'nodemailer';

import type { Settings } from '../config/settings.ts';
import { ApiError } from '../http/api-error.ts';
import type { Mailer, MailMessage } from './mailer.ts';

// Shorter than the app's 15 s request timeout.
const SMTP_TIMEOUT_MS = 10_000;

@Injectable()
export class SmtpMailer implements Mailer {
  private readonly transport: Transporter;

  constructor(config: ConfigService<Settings, true>) {
    this.transport = nodemailer.createTransport(
      {
        url: config.get<string>('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.get<string>('MAIL_FROM') },
    );
  }

  async sendMessage(recipient: string, message: MailMessage): Promise<void> {
    try {
      // Given an address object, Nodemailer quotes a local part such as `a..b.`.
      await this.transport.sendMail({
        to: { name: '', address: recipient },
        ...message,
      });
    } catch (cause) {
      throw new ApiError('unavailable', undefined, { cause });
    }
  }
}
