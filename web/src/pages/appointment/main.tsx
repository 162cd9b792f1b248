import { getPathParameter, renderPage } from '../../renderPage';
import { AppointmentPage } from './AppointmentPage';

renderPage(<AppointmentPage bookingToken={getPathParameter()} />);
