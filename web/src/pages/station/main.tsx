import type { StationSnapshot } from '../../../../common/display';
import { DisplayPage } from '../../display/DisplayPage';
import { renderPage } from '../../renderPage';
import { Station } from './Station';

renderPage(
  <DisplayPage<StationSnapshot> kind="station">
    {(display) => <Station {...display} />}
  </DisplayPage>,
);
