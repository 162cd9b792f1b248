import { ClipboardList, Clock, Eye, Scale, Smartphone } from 'lucide-preact';
import { Button } from '../../components/Button';
import { Card, CardTitle } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { Page } from '../../components/Page';
import { messages } from './messages';
import styles from './PrivacyPage.module.css';

const SECTIONS = [
  { icon: ClipboardList, ...messages.collected },
  { icon: Eye, ...messages.visible },
  { icon: Clock, ...messages.retention },
  { icon: Smartphone, ...messages.device },
  { icon: Scale, ...messages.rights },
];

export function PrivacyPage() {
  return (
    <Page title={messages.title}>
      <Card isHero>
        <CardTitle>{messages.title}</CardTitle>
        <p class={styles.text}>{messages.introduction}</p>
      </Card>
      {SECTIONS.map(({ icon, title, text }) => (
        <Card key={title}>
          <h2>
            <IconRow icon={icon} title={title} />
          </h2>
          <p class={styles.text}>{text}</p>
        </Card>
      ))}
      {history.length > 1 && (
        <Button variant="secondary" onClick={() => history.back()}>
          {messages.back}
        </Button>
      )}
    </Page>
  );
}
