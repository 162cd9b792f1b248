import { createParser } from 'eventsource-parser';
import type { StreamHandlers, StreamTransport } from '../../../common/reconnect';
import { createAuthorizationHeader } from './client';

/** Resolves when the stream ends, with the HTTP status if the server refused it. */
async function readStream(
  request: Promise<Response>,
  onEvent: StreamHandlers['onEvent'],
): Promise<number | undefined> {
  const response = await request;
  if (!response.ok || !response.body) {
    return response.status;
  }
  const parser = createParser({ onEvent: ({ event = 'message', data }) => onEvent(event, data) });
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
  return undefined;
}

/** Reads server-sent events with `fetch`: `EventSource` can't send a token or report a status. */
export function createStreamTransport(url: string, bearerToken?: string): StreamTransport {
  return ({ onEvent, onClose }) => {
    const abortController = new AbortController();
    const request = fetch(url, {
      headers: { Accept: 'text/event-stream', ...createAuthorizationHeader(bearerToken) },
      cache: 'no-store',
      signal: abortController.signal,
    });
    readStream(request, onEvent).then(onClose, () => onClose());
    return () => abortController.abort();
  };
}
