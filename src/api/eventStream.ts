import EventSource from 'react-native-sse';

import { getBackoffDelayMs, type StreamTransport } from '../../common/reconnect';

/** react-native-sse holds the whole response in memory, so a long one is reopened. */
const MAX_RESPONSE_CHARACTERS = 2_000_000;
const EVENT_NAMES = ['snapshot', 'heartbeat'] as const;

export function createEventStreamTransport(url: string, token: string): StreamTransport {
  return ({ onEvent, onClose }) => {
    let source: EventSource<(typeof EVENT_NAMES)[number]>;

    function closeSource(): void {
      const closingSource = source;
      closingSource.removeAllEventListeners();
      // The library schedules its next poll after it dispatches an event. Closing later cancels it.
      Promise.resolve().then(() => closingSource.close());
    }

    function openSource(): void {
      let characterCount = 0;
      source = new EventSource(url, {
        headers: { Authorization: `Bearer ${token}` },
        lineEndingCharacter: '\n',
        timeoutBeforeConnection: 0,
        // No event reports a response that ends normally, so the library reopens that one itself.
        pollingInterval: getBackoffDelayMs(0),
      });
      source.addEventListener('error', (event) =>
        onClose(event.type === 'error' && event.xhrStatus >= 400 ? event.xhrStatus : undefined),
      );
      for (const eventName of EVENT_NAMES) {
        source.addEventListener(eventName, ({ data }) => {
          characterCount += data?.length ?? 0;
          if (characterCount > MAX_RESPONSE_CHARACTERS) {
            closeSource();
            openSource();
          }
          onEvent(eventName, data ?? '');
        });
      }
    }

    openSource();
    return closeSource;
  };
}
