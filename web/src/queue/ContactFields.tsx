import { TextField } from '../components/Fields';
import { queueMessages } from './messages';

interface Contact {
  name: string;
  phone: string;
}

interface ContactFieldsProps {
  value: Contact;
  onChange(change: Partial<Contact>): void;
  nameError?: string;
  phoneError?: string;
}

export function ContactFields({ value, onChange, nameError, phoneError }: ContactFieldsProps) {
  return (
    <>
      <TextField
        label={queueMessages.name}
        autocomplete="name"
        autocapitalize="words"
        value={value.name}
        onChange={(name) => onChange({ name })}
        error={nameError}
      />
      <TextField
        label={queueMessages.phone}
        isOptional
        type="tel"
        autocomplete="tel-national"
        placeholder="(00) 00000-0000"
        value={value.phone}
        onChange={(phone) => onChange({ phone })}
        error={phoneError}
      />
    </>
  );
}
