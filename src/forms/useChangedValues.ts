import { useState } from 'react';

/**
 * Returns a function that picks the `values` that differ from `savedValues` as it was on mount.
 * An edit sends only those, so it keeps what another device changed in other fields. Fields are
 * compared with `!==`.
 *
 * A field that was picked once is always picked, because a failed request may have been applied.
 */
export function useChangedValues(savedValues: object | null | undefined) {
  const [initialValues] = useState<Record<string, unknown>>({ ...savedValues });
  const [changedNames] = useState(new Set<string>());

  return <Values extends object>(values: Values): Partial<Values> => {
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => changedNames.has(name) || value !== initialValues[name],
    );
    changedEntries.forEach(([name]) => changedNames.add(name));
    return Object.fromEntries(changedEntries) as Partial<Values>;
  };
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
