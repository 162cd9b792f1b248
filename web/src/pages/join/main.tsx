import { getPathParameter, renderPage } from '../../renderPage';
import { JoinPage } from './JoinPage';

const isAddingPerson = new URLSearchParams(location.search).has('add');

renderPage(<JoinPage slug={getPathParameter()} isAddingPerson={isAddingPerson} />);
