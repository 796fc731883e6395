import { RESET_CODE_MINUTES } from '@paperpeti/contract';

const WORDINGS = {
  en: (code: string) => ({
    subject: 'Reset your Paperpeti password',
    paragraphs: [
      `Your code is ${code}`,
      `Enter it in Paperpeti within ${RESET_CODE_MINUTES} minutes to choose a new password.`,
      'You will then need to link your drive again. Your backup stays on the drive as it is.',
      'If you did not ask for this code, ignore this email and do not share it with anyone.',
    ],
  }),
};

export type MailLanguage = keyof typeof WORDINGS;

export const MAIL_LANGUAGES = Object.keys(WORDINGS) as MailLanguage[];

export function resetMail(code: string, language: MailLanguage) {
  const { subject, paragraphs } = WORDINGS[language](code);
  return { subject, text: paragraphs.join('\n\n') };
}
