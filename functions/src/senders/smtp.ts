import type {MailSender} from '../core/services';

// Short enough for a refusal to reach the app before the app gives up.
const TIMEOUT_MS = 6000;

export const createSmtpSender = (url: string, from: string): MailSender => ({
  async send({to, subject, text}) {
    // Loaded on use, since only one function sends mail.
    const {createTransport} = await import('nodemailer');
    await createTransport({
      url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    }).sendMail({from, to: {name: '', address: to}, subject, text});
  },
});
