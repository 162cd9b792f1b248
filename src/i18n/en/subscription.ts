import type { subscription as source } from '../pt-BR/subscription';
import type { Translation } from '../types';

export const subscription: Translation<typeof source> = {
  title: 'Subscription',
  status: {
    trial_one: 'Free trial: last day',
    trial_other: 'Free trial: {{count}} days left',
    active: 'Active until {{date}}',
    expired: 'No active subscription',
  },
  message: {
    trial: 'Everything is unlocked during the trial. After it, the counter stays free.',
    active: 'Your queue is online. Thank you for using Chamaê!',
    expired:
      'The link, the QR code and the TV panel are paused. The counter still works, and nothing was erased.',
  },
  included: 'The subscription unlocks',
  benefits: {
    link: {
      label: 'Link and QR code',
      hint: 'Customers join from their own phones',
    },
    notices: {
      label: 'Phone notices',
      hint: 'Customers leave and come back on time',
    },
    displays: {
      label: 'TV panel and station',
      hint: 'Calls on screen and out loud',
    },
    booking: {
      label: 'Booking by link',
      hint: 'Customers pick a free time',
    },
  },
  purchase: 'Subscribe',
  restore: 'Restore purchase',
  activated: 'Subscription activated',
  unavailable: "In-app purchase isn't available. To subscribe, contact your Chamaê provider.",
  askOwner: 'Ask the owner to subscribe.',
  notice: {
    trial_one: 'Last day of your free trial. Tap to subscribe.',
    trial_other: 'Your free trial ends in {{count}} days. Tap to subscribe.',
    expired: 'The link and the TV panel are paused. Tap to subscribe.',
  },
  errors: {
    store: "The store didn't answer. Try again.",
    nothingToRestore: 'This store account has no active subscription.',
    report:
      "The store confirmed the purchase, but we couldn't activate it. Tap Restore purchase: you won't pay again.",
  },
};
