import type {SmsSender} from '../core/services';

const TIMEOUT_MS = 10_000;

export const createSmsGatewaySender = (
  url: string,
  token?: string,
): SmsSender => ({
  async send({to, text}) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify({to, text}),
      // Following a redirect would drop the body and look like success.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`The SMS gateway answered ${response.status}.`);
    }
  },
});
