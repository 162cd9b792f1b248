import { help } from '../../../src/i18n/pt-BR';
import { defineArea } from '../scenes';
import { fillField, openDrawerItem } from '../steps';

const openHelp = openDrawerItem(help.title);

defineArea('help', {
  help: {
    samples: ['filled', 'attendant'],
    device: 'tallPhone',
    hasOfflineState: true,
    steps: [...openHelp, help.questions.order.question],
  },
  'no-results': { steps: [...openHelp, fillField(help.search, 'xyz')] },
  topic: { samples: ['filled', 'pale'], steps: [...openHelp, help.topics.counter.title] },
  'tv-topic': { steps: [...openHelp, help.topics.displays.title] },
  'module-off-topic': { samples: ['idle'], steps: [...openHelp, help.topics.register.title] },
});
