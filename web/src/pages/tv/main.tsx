import type { TvSnapshot } from '../../../../common/display';
import { DisplayPage } from '../../display/DisplayPage';
import { renderPage } from '../../renderPage';
import { useSoundUnlock } from './sound';
import { TvPanel } from './TvPanel';

function TvPage() {
  const isSoundEnabled = useSoundUnlock();
  return (
    <DisplayPage<TvSnapshot> kind="tv">
      {(display) => <TvPanel {...display} isSoundEnabled={isSoundEnabled} />}
    </DisplayPage>
  );
}

renderPage(<TvPage />);
