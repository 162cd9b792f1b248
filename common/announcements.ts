const MAX_EVENT_AGE_MS = 30_000;
const ANNOUNCEMENT_TIMEOUT_MS = 15_000;

interface SequencedEvent {
  sequence: number;
  occurredAt: string;
}

export type EventFilter = <Event extends SequencedEvent>(snapshot: {
  serverTime: string;
  recentEvents: readonly Event[];
}) => Event[];

/**
 * Returns a filter that yields each event of a series of snapshots at most once, oldest first.
 * The first snapshot only sets `lastSequence`. Keep one filter across reconnects.
 */
export function createEventFilter(): EventFilter {
  let lastSequence: number | undefined;

  return ({ serverTime, recentEvents }) => {
    const previousSequence = lastSequence ?? Infinity;
    lastSequence = Math.max(lastSequence ?? 0, ...recentEvents.map((event) => event.sequence));
    return recentEvents
      .filter((event) => event.sequence > previousSequence)
      .filter((event) => Date.parse(serverTime) - Date.parse(event.occurredAt) < MAX_EVENT_AGE_MS)
      .sort((first, second) => first.sequence - second.sequence);
  };
}

export interface AnnouncementQueue {
  /** Runs `play` after every earlier entry has ended, failed or timed out. */
  enqueue(play: () => Promise<unknown>): void;
  /** Drops the entries that have not started. */
  clear(): void;
}

/** `stopPlayback` silences an entry that outlasts `ANNOUNCEMENT_TIMEOUT_MS`. */
export function createAnnouncementQueue(stopPlayback: () => void): AnnouncementQueue {
  const entries: (() => Promise<unknown>)[] = [];
  let isPlaying = false;

  function playWithTimeout(play: () => Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        resolve();
        stopPlayback();
      }, ANNOUNCEMENT_TIMEOUT_MS);
      const finish = (): void => {
        clearTimeout(timer);
        resolve();
      };
      Promise.resolve().then(play).then(finish, finish);
    });
  }

  async function playEntries(): Promise<void> {
    isPlaying = true;
    for (let play = entries.shift(); play; play = entries.shift()) {
      await playWithTimeout(play);
    }
    isPlaying = false;
  }

  return {
    enqueue(play) {
      entries.push(play);
      if (!isPlaying) {
        playEntries();
      }
    },
    clear() {
      entries.length = 0;
    },
  };
}

export type SpeechLanguage = 'pt-BR' | 'en';

export const SPEECH_LANGUAGE_TAGS = { 'pt-BR': 'pt-BR', en: 'en-US' };

const PHRASES = {
  'pt-BR': {
    digits: ['zero', 'um', 'dois', 'três', 'quatro', 'cinco', 'seis', 'sete', 'oito', 'nove'],
    ticket: 'Senha',
    joined: 'entrou na fila',
  },
  en: {
    digits: ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
    ticket: 'Ticket',
    joined: 'joined the queue',
  },
};

/** Turns `A014` into `A, zero, um, quatro`, so that no engine reads it as one number. */
function spellCode(code: string, language: SpeechLanguage): string {
  return code
    .split('')
    .map((character) => PHRASES[language].digits[Number(character)] ?? character)
    .join(', ');
}

export interface SpokenCall {
  code: string;
  name?: string | null;
  /** Set it only when the business has several queues. */
  queueName?: string | null;
  servicePointName?: string | null;
}

export function buildCallSentence(call: SpokenCall, language: SpeechLanguage): string {
  const ticket = `${PHRASES[language].ticket} ${spellCode(call.code, language)}`;
  const parts = [ticket, call.queueName, call.name, call.servicePointName];
  return `${parts.filter(Boolean).join('. ')}.`;
}

export function buildJoinSentence(name: string, language: SpeechLanguage): string {
  return `${name} ${PHRASES[language].joined}.`;
}
