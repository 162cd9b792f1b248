import type { help as source } from '../pt-BR/help';
import type { Translation } from '../types';

export const help: Translation<typeof source> = {
  title: 'Help',
  subtitle: 'Works with no internet',
  settingsHint: 'A guide with photos, and common questions',
  search: 'Search Help',
  searchPlaceholder: 'E.g. TV, withdrawal, priority',
  guide: 'Getting-started guide',
  commonQuestions: 'Common questions',
  openArea: 'Open {{area}}',
  nextTopic: 'Next topic',
  moduleOff: 'This module is off. The owner switches it on in $t(settings.title).',
  noResults: {
    title: 'Nothing found',
    message: 'Try another word, such as "ticket" or "PIX".',
    action: 'Clear search',
  },
  privacy: {
    label: 'Privacy notice',
    hint: 'What we keep about your customers. Opens in the browser',
  },
  checklist: {
    title: 'First steps',
    progress: '{{doneCount}} of {{stepCount}} done',
    dismiss: 'Dismiss the first steps',
    done: 'Done',
    steps: {
      hours: 'Set your hours',
      poster: 'Print the QR code',
      tv: 'Pair a TV',
      team: 'Invite the team',
    },
  },
  topics: {
    counter: {
      title: 'Serve at the counter',
      summary: 'From the ticket to the finish',
      photo: 'The queue board with a called ticket, the queue and the $t(board.callNext) button.',
      steps: [
        'At the top, choose the queue and your service point.',
        'When someone walks in, tap the $t(board.form.addTitle) button, in the bottom corner, and type their name.',
        'Tap "$t(board.callNext)". When they come, tap "$t(board.actions.arrived)", and at the end, "$t(board.actions.finish)".',
        'Nobody came? Open the ticket\'s options and choose "$t(board.actions.noshow)", "$t(board.actions.gaveup)" or "$t(board.actions.skip)".',
      ],
    },
    sharing: {
      title: 'Share your queue',
      summary: 'A poster on the door, a link on WhatsApp',
      photo: 'The QR code of the Corte queue and the $t(share.printPoster) button.',
      steps: [
        'In the menu, open "$t(share.title)" and choose the queue.',
        'Tap "$t(share.printPoster)" and put it up at the entrance.',
        'Send the link on WhatsApp, or add it to Instagram.',
      ],
    },
    customer: {
      title: 'What customers see',
      summary: 'Their turn, live, on their phone',
      photo: "A customer's page with their ticket and the number of people ahead.",
      steps: [
        'Customers point their camera at the QR code and type their name. There is nothing to install.',
        'The page shows their ticket and how many people are ahead.',
        'If they allow notices, they can step out: their phone tells them when their turn is near.',
      ],
    },
    displays: {
      title: 'Set up the TV and station',
      summary: 'Calls on screen and aloud',
      photo: "The TV panel with the called ticket, who is next and the queue's QR code.",
      steps: [
        'The owner opens "$t(display.title)" in the menu, and taps "$t(display.pairing.title)".',
        'In the browser of the TV or tablet, open the address that the app shows.',
        'In the app, type the 8-letter code that appears on the screen.',
        'Have a spare device with the app? Use "$t(display.thisDevice.tv)" or "$t(display.thisDevice.station)". A station gives tickets to people with no phone.',
      ],
    },
    team: {
      title: 'Bring in your team',
      summary: 'Everyone calls from their own phone',
      photo: 'The team screen with two people and the $t(team.invite.create) button.',
      steps: [
        'In "$t(settings.title)", open "$t(team.title)" and tap "$t(team.invite.create)".',
        'Send the code. They install the app, tap "$t(auth.signUp.title)" and type it in.',
        'In "$t(catalog.title)", create a service point for each chair, desk or room.',
      ],
    },
    agenda: {
      title: 'Take bookings',
      summary: 'Regulars, lunch and days off',
      photo: "The day's agenda with its bookings and the $t(agenda.newBooking) button.",
      steps: [
        'The owner switches the agenda on, sets the opening hours and adds the services.',
        'Tap "$t(agenda.newBooking)". For a regular, choose how often under "$t(agenda.recurrence.label)".',
        'At the booked time, the customer goes to the front of the queue.',
        'For holidays and days off, use "$t(agenda.blocked.block)": the queue and the agenda close that day.',
      ],
    },
    register: {
      title: 'Run the register',
      summary: 'What should be in the drawer',
      photo:
        'An open register with the cash expected in the drawer and the total of each payment method.',
      steps: [
        'At the start of the day, tap "$t(register.opening.action)" and enter the float.',
        'When you finish a ticket, choose the service and the payment method.',
        'Took cash from the drawer? Record it under "$t(register.subjects.withdrawal)" or "$t(register.subjects.advance)".',
        'At the end of the day, tap "$t(register.closing.action)" and type what you counted. The app shows the difference.',
      ],
    },
    expenses: {
      title: 'Track expenses',
      summary: "The month's money in, out and left",
      photo: "The month's expenses with the balance, money in and money out.",
      steps: [
        'Tap "$t(expenses.add)" and say whether it is business or personal.',
        'Paying in instalments? Enter the total and how many: each falls in its own month.',
        'Next month, "$t(expenses.copy.label)" brings over the rent and other fixed bills.',
      ],
    },
    offline: {
      title: 'When the internet drops',
      summary: 'Nothing you enter is lost',
      photo: 'The queue board with the $t(outbox.offline) banner at the top.',
      steps: [
        'The "$t(outbox.offline)" banner appears, and the queue stays on screen as it was.',
        'New tickets, withdrawals and expenses are saved on the device. "$t(board.callNext)" waits for a connection.',
        'When the internet returns, everything is sent in order. Tap the banner to see what is still to send.',
      ],
    },
  },
  questions: {
    order: {
      question: 'Who is called first?',
      answer:
        'A booked customer whose time has come. Then priority customers, and then the regular queue, in order of arrival.',
    },
    mistake: {
      question: 'I called the wrong ticket. What now?',
      answer:
        'Open the ticket\'s options and tap "$t(board.undoCall)". They return to the same place.',
    },
    notice: {
      question: "Why didn't a customer get the notice?",
      answer:
        "They need to allow notifications on their ticket's page. Without that, the page plays a sound while it is open.",
    },
    pause: {
      question: 'How do I stop more people from joining?',
      answer:
        'Tap the link icon beside the queues, then "$t(board.queue.pause)". People already in the queue stay in it.',
    },
    names: {
      question: 'Can I hide names on the TV?',
      answer: 'Yes. The owner switches on "$t(display.privacy.codesOnly)" in "$t(display.title)".',
    },
    payment: {
      question: 'I recorded PIX, but it was cash. How do I fix it?',
      answer:
        'The owner taps the entry in the register and changes the payment method. The totals follow, even after closing.',
    },
    trial: {
      question: 'What happens when the free trial ends?',
      answer:
        'The counter keeps working and nothing is deleted. The link, QR code, TV panel and notices pause until you subscribe.',
    },
  },
};
