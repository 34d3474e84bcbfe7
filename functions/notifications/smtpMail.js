import { setting } from '../settings.js';

export const smtpMail = {
  async send({ to, subject, text }) {
    // Loaded here, so that the functions that send no mail start without it.
    const { createTransport } = await import('nodemailer');
    await createTransport(setting('SMTP_URL')).sendMail({
      from: setting('MAIL_FROM'),
      to: { name: '', address: to },
      subject,
      text,
    });
  },
};
