import { getPathParameter, renderPage } from '../../renderPage';
import { NoticesPage } from './NoticesPage';

renderPage(<NoticesPage notifyToken={getPathParameter()} />);
