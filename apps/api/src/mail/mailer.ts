export type MailMessage = { subject: string; text: string };

export abstract class Mailer {
  /** Rejects with the `unavailable` API error if the message was not accepted. */
  abstract sendMessage(recipient: string, message: MailMessage): Promise<void>;
}
