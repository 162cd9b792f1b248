import type { IconComponent } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

/** The props of every single-choice control. */
export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}
