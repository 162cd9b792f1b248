import type { ComponentChildren, InputHTMLAttributes } from 'preact';
import { useEffect, useId, useRef } from 'preact/hooks';
import { commonMessages } from '../i18n/commonMessages';
import styles from './Fields.module.css';
import { IconRow, type IconRowProps } from './IconRow';

/** Moves the focus to the first invalid field of the form whenever this field gets an error. */
function useErrorFocus(error: string | undefined) {
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => {
    if (error) {
      inputRef.current?.form?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
    }
  }, [error]);
  return inputRef;
}

function FieldError({ id, error }: { id: string; error?: string }) {
  return error ? (
    <p class={styles.error} id={id} role="alert">
      {error}
    </p>
  ) : null;
}

type InputAttributes = 'type' | 'autocomplete' | 'autocapitalize' | 'placeholder' | 'onBlur';

interface TextFieldProps extends Pick<InputHTMLAttributes<HTMLInputElement>, InputAttributes> {
  label: string;
  value: string;
  onChange(value: string): void;
  isOptional?: boolean;
  error?: string;
}

export function TextField({ label, onChange, isOptional, error, ...attributes }: TextFieldProps) {
  const id = useId();
  return (
    <div>
      <label class={styles.label} for={id}>
        {label} {isOptional && <span class={styles.optional}>{commonMessages.optional}</span>}
      </label>
      <input
        {...attributes}
        ref={useErrorFocus(error)}
        id={id}
        class={styles.input}
        aria-required={!isOptional}
        aria-invalid={Boolean(error)}
        aria-describedby={error && `${id}-error`}
        onInput={(event) => onChange(event.currentTarget.value)}
      />
      <FieldError id={`${id}-error`} error={error} />
    </div>
  );
}

interface SwitchFieldProps extends IconRowProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function SwitchField({ isChecked, onChange, ...row }: SwitchFieldProps) {
  return (
    <label class={styles.switchRow}>
      <IconRow {...row} />
      <input
        class={styles.nativeControl}
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={(event) => onChange(event.currentTarget.checked)}
      />
      <span class={styles.switch} />
    </label>
  );
}

interface ChoiceFieldProps<Value extends string> {
  label: string;
  options: { value: Value; label: ComponentChildren; isDisabled?: boolean }[];
  /** Replaces the two-column grid. */
  layoutClass?: string;
  value: Value | undefined;
  onChange(value: Value): void;
  hint?: string;
  error?: string;
}

/** A group of radio buttons, drawn as a grid of pills. */
export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>) {
  const { label, options, value, onChange, hint, error, layoutClass = styles.choices } = props;
  const id = useId();
  const inputRef = useErrorFocus(error);
  return (
    <fieldset
      class={styles.fieldset}
      role="radiogroup"
      tabIndex={-1}
      aria-invalid={Boolean(error)}
      aria-describedby={error && `${id}-error`}
    >
      <legend class={styles.label}>{label}</legend>
      <div class={layoutClass}>
        {options.map((option) => (
          <label key={option.value} class={styles.choiceLabel}>
            <input
              ref={inputRef}
              class={styles.nativeControl}
              type="radio"
              name={id}
              disabled={option.isDisabled}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            <span class={styles.choice}>{option.label}</span>
          </label>
        ))}
      </div>
      <FieldError id={`${id}-error`} error={error} />
      {hint && <p class={styles.hint}>{hint}</p>}
    </fieldset>
  );
}
