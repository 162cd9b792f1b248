import { getPathParameter, renderPage } from '../../renderPage';
import { TicketPage } from './TicketPage';

renderPage(<TicketPage notifyToken={getPathParameter()} />);
