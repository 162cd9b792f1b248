import { useEffect, useId, useRef } from 'preact/hooks';
import { Banner } from './Banner';
import { Button } from './Button';
import styles from './ConfirmSheet.module.css';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** A modal bottom sheet that confirms a destructive action. Safari 15 has no `<dialog>`. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, text, confirmLabel, cancelLabel, isBusy, error, onConfirm, onCancel } = props;
  const id = useId();
  const sheetRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    sheetRef.current?.focus();
    return () => opener?.focus();
  }, []);

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      onCancel();
    } else if (event.key === 'Tab') {
      // The focus alternates between the two buttons, so it never leaves the sheet.
      event.preventDefault();
      sheetRef.current?.querySelector<HTMLElement>('button:not(:focus)')?.focus();
    }
  }

  return (
    <div class={styles.overlay}>
      <div class={styles.scrim} onClick={onCancel} />
      <div
        ref={sheetRef}
        class={styles.sheet}
        role="alertdialog"
        aria-modal="true"
        aria-labelledby={`${id}-title`}
        aria-describedby={`${id}-text`}
        tabIndex={-1}
        onKeyDown={handleKeyDown}
      >
        <h2 class={styles.title} id={`${id}-title`}>
          {title}
        </h2>
        <p class={styles.text} id={`${id}-text`}>
          {text}
        </p>
        {error && <Banner tone="danger">{error}</Banner>}
        <Button variant="danger" isBusy={isBusy} onClick={onConfirm}>
          {confirmLabel}
        </Button>
        <Button variant="secondary" onClick={onCancel}>
          {cancelLabel}
        </Button>
      </div>
    </div>
  );
}
