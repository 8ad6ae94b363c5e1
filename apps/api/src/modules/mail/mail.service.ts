import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { CONFIG, type Config } from '../../config/config';
import type { MailContent } from './mail-templates';

// An invitation waits for its mail, and the portal abandons a request after 15 s.
const SMTP_TIMEOUT_MS = 10_000;

@Injectable()
export class MailService {
  private readonly transporter: Transporter;

  constructor(@Inject(CONFIG) config: Config) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMail(address: string, content: MailContent): Promise<void> {
    await this.transporter.sendMail({ to: address, ...content });
  }
}
