import {useRef} from 'react';
import {useServices} from '../services/context';

/**
 * Provides an idempotency key that stays the same while the request content
 * does.
 */
export function useRequestId() {
  const {generateUuid} = useServices();
  const lastRequest = useRef<{content: string; id: string}>(undefined);
  const isRetry = (request: object) =>
    lastRequest.current?.content === JSON.stringify(request);

  return {
    isRetry,
    getId(request: object) {
      if (!lastRequest.current || !isRetry(request)) {
        lastRequest.current = {
          content: JSON.stringify(request),
          id: generateUuid(),
        };
      }
      return lastRequest.current.id;
    },
    reset() {
      lastRequest.current = undefined;
    },
  };
}
