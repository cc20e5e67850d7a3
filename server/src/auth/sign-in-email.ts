import type { Language } from '../common/field-schemas.js';
import type { Email } from '../mail/mailer.js';

export function composeSignInEmail(recipient: string, code: string, language: Language): Email {
  if (language === 'en') {
    return {
      recipient,
      subject: 'Your sign-in code for Blåhake',
      text: `Your sign-in code is ${code}\n\nEnter it in Blåhake within ten minutes. It works once.\n\nIf you did not ask for a code, you can ignore this email.\n`,
    };
  }
  return {
    recipient,
    subject: 'Din inloggningskod till Blåhake',
    text: `Din inloggningskod är ${code}\n\nSkriv in den i Blåhake inom tio minuter. Den fungerar en gång.\n\nOm du inte har bett om någon kod kan du bortse från det här mejlet.\n`,
  };
}
