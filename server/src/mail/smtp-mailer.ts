import { createTransport } from 'nodemailer';
import { type Email, Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 8000;

export class SmtpMailer extends Mailer {
  private readonly transport;

  constructor(
    smtpUrl: string,
    private readonly sender: string,
  ) {
    super();
    this.transport = createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async send({ recipient, subject, text }: Email): Promise<void> {
    await this.transport.sendMail({ from: this.sender, to: { name: '', address: recipient }, subject, text });
  }
}
