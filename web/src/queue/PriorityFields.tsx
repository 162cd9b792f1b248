import { Accessibility } from 'lucide-preact';
import { ChoiceField, SwitchField } from '../components/Fields';
import { queueMessages } from './messages';

type PriorityReason = keyof typeof queueMessages.priorityReasons;

export interface PriorityValue {
  priority: boolean;
  priorityReason?: PriorityReason;
}

const REASON_OPTIONS = Object.entries(queueMessages.priorityReasons).map(([value, label]) => ({
  value: value as PriorityReason,
  label,
}));

interface PriorityFieldsProps {
  value: PriorityValue;
  onChange(value: PriorityValue): void;
  error?: string;
}

/** The priority switch, and the reason that it asks for when on. */
export function PriorityFields({ value, onChange, error }: PriorityFieldsProps) {
  return (
    <>
      <SwitchField
        icon={Accessibility}
        tone="info"
        title={queueMessages.priority}
        hint={queueMessages.priorityHint}
        isChecked={value.priority}
        onChange={(priority) => onChange({ priority, priorityReason: undefined })}
      />
      {value.priority && (
        <ChoiceField
          label={queueMessages.priorityReason}
          options={REASON_OPTIONS}
          value={value.priorityReason}
          onChange={(priorityReason) => onChange({ priority: true, priorityReason })}
          hint={queueMessages.otherReasonHint}
          error={value.priorityReason ? undefined : error}
        />
      )}
    </>
  );
}
