import { catalog, share } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea, MAIN_STATES } from '../scenes';
import { openDrawerItem } from '../steps';

const openCatalog = openDrawerItem(catalog.title);
const openServices = [...openCatalog, catalog.services.tab];
const openServicePoints = [...openCatalog, catalog.servicePoints.tab];
const openService = [...openServices, LONG_NAMES.services[0]!];

defineArea('catalog', {
  queues: { hasOfflineState: true, steps: openCatalog, dataUrl: /\/queues$/ },
  'queue-sheet': { steps: [...openCatalog, catalog.queues.create] },
  services: { ...MAIN_STATES, steps: openServices, dataUrl: /\/services$/ },
  'service-sheet': { steps: openService },
  'delete-service-sheet': { steps: [...openService, catalog.services.delete] },
  'service-points': { steps: openServicePoints, dataUrl: /service-points$/ },
  'service-point-sheet': { steps: [...openServicePoints, catalog.servicePoints.create] },
  share: {
    samples: ['filled', 'pale', 'expired'],
    hasOfflineState: true,
    steps: openDrawerItem(share.title),
    dataUrl: /business\/(board|events)/,
  },
});
