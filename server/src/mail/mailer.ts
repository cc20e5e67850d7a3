export interface Email {
  recipient: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  abstract send(email: Email): Promise<void>;
}
