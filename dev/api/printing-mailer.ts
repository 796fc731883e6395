import type { Mailer } from '@paperpeti/backend/src/services/mailer';

export const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
