import { MailDev } from 'maildev';

const [smtp, web] = process.argv.slice(2).map(Number);

// MailDev listens on all interfaces by default, which would expose the codes.
await new MailDev({
  smtp,
  web,
  ip: '127.0.0.1',
  webIp: '127.0.0.1',
  silent: true,
}).start();
