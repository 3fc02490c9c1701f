export type Letter = { subject: string; text: string };

export abstract class Mailer {
  abstract send(address: string, letter: Letter): Promise<void>;
}
