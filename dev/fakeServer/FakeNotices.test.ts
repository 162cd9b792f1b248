import { FakeBusiness } from './FakeBusiness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A004 has subscribed and waits at position 3. The threshold is 2. */
function arrangeQueue() {
  const business = new FakeBusiness(() => {});
  const tickets = ['Ana', 'Bia', 'Caio', 'Davi'].map((name) => business.addTicket({ name }));
  business.notices.subscribedTicketIds.add(tickets[3].id);
  return {
    sender: business.notices.sender,
    isNearNotified: () => business.listTickets().at(-1).nearNotified,
    async callNext() {
      business.callNextTicket({ servicePointId: business.servicePoints[0].id });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test('the near-turn notice is sent once', async () => {
  const { sender, callNext, isNearNotified } = arrangeQueue();

  await callNext();
  await callNext();

  expect(sender.messages).toMatchObject([{ title: 'Sua vez está chegando · A004' }]);
  expect(isNearNotified()).toBe(true);
});

test('a failed send is retried at the next position change', async () => {
  const { sender, callNext, isNearNotified } = arrangeQueue();
  sender.isFailing = true;
  await callNext();
  expect(isNearNotified()).toBe(false);
  sender.isFailing = false;

  await callNext();

  expect(sender.messages).toHaveLength(1);
});

test('a slow send delays no call and is not repeated', async () => {
  const { sender, callNext } = arrangeQueue();
  sender.delayMs = 5_000;
  await callNext();
  await callNext();
  expect(sender.messages).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(sender.messages).toHaveLength(1);
});
