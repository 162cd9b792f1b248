/** Rules that the TV panel and the station share between the web pages and the app. */

import {
  buildCallSentence,
  createAnnouncementQueue,
  createEventFilter,
  type SpeechLanguage,
} from './announcements';
import type { Schemas } from './api/types';
import { joinDetails } from './format';

export type DisplayKind = Schemas['Display']['kind'];
export type TvSnapshot = Schemas['TvSnapshot'];
export type TvQueue = Schemas['TvQueue'];
export type TvCall = Schemas['TvCall'];
export type StationSnapshot = Schemas['StationSnapshot'];
export type StationQueue = Schemas['StationQueue'];

/** Long enough to aim a phone's camera at the queue's QR code. */
const QUEUE_ROTATION_INTERVAL_MS = 12_000;
/** A station discards a form that nobody has touched for this long. */
export const STATION_IDLE_TIMEOUT_MS = 30_000;
export const STATION_TICKET_TIMEOUT_MS = 15_000;

/** Returns the queue that the TV details at `nowMs`. A closed, empty queue gives up its turn. */
export function selectFeaturedQueue(queues: TvQueue[], nowMs: number): TvQueue | undefined {
  const activeQueues = queues.filter(
    (queue) => queue.availability.status === 'open' || queue.nextTickets.length > 0,
  );
  const intervalCount = Math.floor(nowMs / QUEUE_ROTATION_INTERVAL_MS);
  return activeQueues[intervalCount % activeQueues.length] ?? queues[0];
}

/** Two queues can both have a P001, so with several queues a code goes with its queue's name. */
export function getQueueLabel(snapshot: TvSnapshot, queueName: string): string | undefined {
  return snapshot.queues.length > 1 ? queueName : undefined;
}

/** Returns text such as "Cadeira 2 · Barba". The queue is last because a long row is truncated. */
export function describeRecentCall(snapshot: TvSnapshot, call: TvCall): string {
  return joinDetails(call.servicePointName, getQueueLabel(snapshot, call.queueName));
}

/** `fullSizeLength` is the number of characters that fit one line of a recent call, unscaled. */
const RECENT_CALL_LIMITS = {
  landscape: { fullSizeLength: 14, maxLineCount: 2 },
  portrait: { fullSizeLength: 9, maxLineCount: 3 },
};
/** At this scale, two lines have the height of one full-size row. */
const MIN_RECENT_CALL_SCALE = 0.6;

/** Fits the service point's name in its row: the font shrinks to a minimum, and then the text wraps. */
export function getRecentCallLayout({ servicePointName }: TvCall, isLandscape: boolean) {
  const { fullSizeLength, maxLineCount } =
    RECENT_CALL_LIMITS[isLandscape ? 'landscape' : 'portrait'];
  const singleLineScale = Math.min(1, fullSizeLength / (servicePointName?.length ?? 0));
  return singleLineScale > MIN_RECENT_CALL_SCALE
    ? { fontScale: singleLineScale, lineCount: 1 }
    : { fontScale: MIN_RECENT_CALL_SCALE, lineCount: maxLineCount };
}

const FULL_SIZE_DESTINATION_LENGTH = 19;
const MIN_DESTINATION_SCALE = 0.55;

/** Returns the font scale at which a call's name and service point fit side by side, uncut. */
export function getDestinationScale({ name, servicePointName }: TvCall): number {
  const length = (name?.length ?? 0) + (servicePointName?.length ?? 0);
  return Math.max(MIN_DESTINATION_SCALE, Math.min(1, FULL_SIZE_DESTINATION_LENGTH / length));
}

export function isPriorityCode(code: string): boolean {
  return code.startsWith('P');
}

export interface AnnouncerOutput {
  playChime(): Promise<unknown>;
  speakText(text: string): Promise<unknown>;
  stopPlayback(): void;
}

export interface CallAnnouncer {
  /** Announces the calls that no earlier snapshot contained. The first snapshot is silent. */
  announceCalls(snapshot: TvSnapshot): void;
  stop(): void;
}

export function createCallAnnouncer(
  output: AnnouncerOutput,
  language: SpeechLanguage,
): CallAnnouncer {
  const filterNewEvents = createEventFilter();
  const queue = createAnnouncementQueue(output.stopPlayback);
  return {
    announceCalls(snapshot) {
      for (const event of filterNewEvents(snapshot)) {
        queue.enqueue(output.playChime);
        if (snapshot.business.voiceOn) {
          const queueName = getQueueLabel(snapshot, event.queueName);
          const sentence = buildCallSentence({ ...event, queueName }, language);
          queue.enqueue(() => output.speakText(sentence));
        }
      }
    },
    stop() {
      queue.clear();
      output.stopPlayback();
    },
  };
}

export function listOpenQueues(queues: StationQueue[]): StationQueue[] {
  return queues.filter((queue) => queue.availability.status === 'open');
}

/** Returns the open queue that the customer chose. With no choice, the only open one. */
export function findChosenQueue(
  queues: StationQueue[],
  chosenQueueId: string | null,
): StationQueue | undefined {
  const openQueues = listOpenQueues(queues);
  return chosenQueueId === null && openQueues.length === 1
    ? openQueues[0]
    : openQueues.find((queue) => queue.id === chosenQueueId);
}

export type IssuedTicket = Schemas['StationTicket'] & Pick<StationQueue, 'estimate'>;

/** `queue` is as it was before the join. Its estimate applies only to a regular ticket. */
export function addEstimate(ticket: Schemas['StationTicket'], queue?: StationQueue): IssuedTicket {
  return { ...ticket, estimate: queue && !isPriorityCode(ticket.code) ? queue.estimate : null };
}
