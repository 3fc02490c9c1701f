import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import nodemailer, { type Transporter } from 'nodemailer';

import type { Settings } from '../config/settings.ts';
import type { Letter, Mailer } from './mailer.ts';

@Injectable()
export class SmtpMailer implements Mailer {
  private readonly transport: Transporter;

  constructor(config: ConfigService<Settings, true>) {
    this.transport = nodemailer.createTransport(
      config.get<string>('SMTP_URL'),
      {
        from: config.get<string>('MAIL_FROM'),
      },
    );
  }

  async send(address: string, letter: Letter): Promise<void> {
    await this.transport.sendMail({ to: { name: '', address }, ...letter });
  }
}
