import type {PushMessage} from '@domain/notification/types';
import type {PushChannel, Services} from '@/shared/services/types';
import {callDev} from '../client/call';

const POLL_INTERVAL_MS = 2000;
const STATE_KEY = 'dev.push';

interface NotificationPresenter {
  requestPermission(): void;
  showNotification(message: PushMessage): void;
}

function createHandlerSet<Result>() {
  const handlers = new Set<(message: PushMessage) => Result>();
  return {
    add(handler: (message: PushMessage) => Result) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    call: (message: PushMessage) =>
      [...handlers].map(handler => handler(message)),
    hasHandlers: () => handlers.size > 0,
  };
}

/** Polls `devGetOutbox` and passes each unseen message to `presenter`. */
export function createLocalPushChannel(
  {storage, generateUuid}: Pick<Services, 'storage' | 'generateUuid'>,
  presenter: NotificationPresenter,
) {
  const onMessage = createHandlerSet<boolean>();
  const onOpen = createHandlerSet<void>();
  const statePromise = storage
    .getItem(STATE_KEY)
    .then((json): {token: string; seenKeys: string[]} =>
      json
        ? JSON.parse(json)
        : {token: `local-${generateUuid()}`, seenKeys: []},
    );
  const saveState = async () =>
    storage.setItem(STATE_KEY, JSON.stringify(await statePromise));

  function inject(message: PushMessage) {
    if (onMessage.call(message).includes(true)) {
      presenter.showNotification(message);
    }
  }

  async function pollOutbox() {
    const {token, seenKeys} = await statePromise;
    const {messages} = await callDev('devGetOutbox', {to: token});
    for (const {push} of messages.reverse()) {
      if (push && !seenKeys.includes(push.key)) {
        seenKeys.push(push.key);
        await saveState();
        inject(push);
      }
    }
  }

  // A failed poll is retried on the next interval.
  setInterval(
    () => onMessage.hasHandlers() && pollOutbox().catch(() => {}),
    POLL_INTERVAL_MS,
  );

  const channel: PushChannel = {
    async register() {
      presenter.requestPermission();
      await saveState();
      return (await statePromise).token;
    },
    onMessage: onMessage.add,
    onOpen: onOpen.add,
  };
  return {...channel, inject, open: onOpen.call};
}
