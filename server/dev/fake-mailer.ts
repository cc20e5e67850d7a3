import { type Email, Mailer } from '../src/mail/mailer.js';

export class FakeMailer extends Mailer {
  private readonly emails: Email[] = [];

  constructor(private readonly onSend?: (email: Email) => void) {
    super();
  }

  send(email: Email): Promise<void> {
    this.emails.push(email);
    this.onSend?.(email);
    return Promise.resolve();
  }

  /** Newest first. */
  listEmails(recipient?: string): Email[] {
    return this.emails.filter((email) => !recipient || email.recipient === recipient.trim().toLowerCase()).reverse();
  }
}

export function extractCode(text: string): string {
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) throw new Error('The email text holds no six-digit code.');
  return code;
}
