import type { Mailer } from "@server/mail/mailer";

/** Prints each message instead of sending it. */
export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
