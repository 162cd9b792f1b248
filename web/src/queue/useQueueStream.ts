import type { Schemas } from '../../../common/api/types';
import { API_BASE_PATH, callApi } from '../api/client';
import { type EventStream, useEventStream } from '../hooks/useEventStream';

export type PublicQueue = Schemas['PublicQueue'];
export type QueueSnapshot = Schemas['PublicSnapshot'];

export function fetchQueue(slug: string): Promise<PublicQueue> {
  return callApi('get', '/public/queues/{slug}', { path: { slug } });
}

/** Follows the anonymous stream of a queue, once `queueId` is known. */
export function useQueueStream(queueId: string | undefined): EventStream<QueueSnapshot> {
  return useEventStream(queueId && `${API_BASE_PATH}/queues/${queueId}/events`);
}

/** Returns 402 while the subscription is expired, and 404 once the queue has been deleted. */
export function getFatalStatus({ refusalStatus }: EventStream<unknown>): number | undefined {
  return refusalStatus === 402 || refusalStatus === 404 ? refusalStatus : undefined;
}
