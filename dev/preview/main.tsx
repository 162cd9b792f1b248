import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { browserAdapters } from './browserAdapters';

createRoot(document.getElementById('root')!).render(
  <App adapters={browserAdapters} serverUrl={location.origin} />,
);
