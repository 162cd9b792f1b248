import { getPathParameter, renderPage } from '../../renderPage';
import { BookPage } from './BookPage';

renderPage(<BookPage slug={getPathParameter()} />);
