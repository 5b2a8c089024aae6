import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readStream} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {configuredSenders} from '../../functions/src/senders/configured';

test('no sender exists without its settings', () => {
  expect(configuredSenders({})).toEqual({mail: undefined, sms: undefined});
});

describe('the SMTP sender', () => {
  const MAIL = {
    to: 'jana@example.sk',
    subject: 'Code',
    text: 'Your code is 048213.',
  };
  const receivedMails: object[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({username, password}, _session, callback) {
      callback(password === 'secret' ? null : new Error('Invalid password'), {
        user: username,
      });
    },
    async onData(stream, {envelope}, callback) {
      receivedMails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({address}) => address),
        body: await readStream(stream),
      });
      callback();
    },
  });

  const createSender = (password: string) =>
    configuredSenders({
      SMTP_URL: `smtp://holub:${password}@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Holub <codes@example.sk>',
    }).mail;

  beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => new Promise(resolve => smtp.close(resolve)));

  test('delivers the mail', async () => {
    await createSender('secret').send(MAIL);
    expect(receivedMails).toEqual([
      {
        from: 'codes@example.sk',
        to: [MAIL.to],
        body: expect.stringContaining(MAIL.text),
      },
    ]);
  });

  test('rejects when authentication fails', () =>
    expect(createSender('wrong').send(MAIL)).rejects.toThrow(
      'Invalid password',
    ));
});

describe('the SMS gateway sender', () => {
  const SMS = {to: '+421903123456', text: 'Your code is 048213.'};
  const receivedRequests: object[] = [];
  // Responds with the status code in the request path.
  const gateway = createServer(async (request, response) => {
    receivedRequests.push({
      method: request.method,
      authorization: request.headers.authorization,
      body: await readStream(request),
    });
    response
      .writeHead(Number(request.url.slice(1)), {
        Location: '/200',
        Connection: 'close',
      })
      .end();
  });

  const createSender = (statusCode: number) =>
    configuredSenders({
      SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}/${statusCode}`,
      SMS_GATEWAY_TOKEN: 'secret',
    }).sms;

  beforeAll(() => once(gateway.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(gateway.close(), 'close'));

  test('posts the message with the bearer token', async () => {
    await createSender(200).send(SMS);
    expect(receivedRequests.at(-1)).toEqual({
      method: 'POST',
      authorization: 'Bearer secret',
      body: JSON.stringify(SMS),
    });
  });

  test.each([302, 401, 503])('rejects on status %i', statusCode =>
    expect(createSender(statusCode).send(SMS)).rejects.toThrow(),
  );
});
