import { renderPage } from '../../renderPage';
import { PrivacyPage } from './PrivacyPage';

renderPage(<PrivacyPage />);
