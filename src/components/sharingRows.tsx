import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { useAdapters } from '../adapters';
import { Row, type RowProps } from './Row';

interface TextRowProps extends Pick<RowProps, 'label' | 'hint'> {
  text: string;
}

/** Opens the system's share sheet with `text`. */
export function ShareRow({
  text,
  onError,
  ...rowProps
}: TextRowProps & { onError(error: unknown): void }) {
  const { sharing } = useAdapters();
  return (
    <Row
      {...rowProps}
      icon={Share2}
      hasChevron={false}
      onPress={() => sharing.shareText(text).catch(onError)}
    />
  );
}

/** Copies `text`, and confirms in place, because a sheet would cover a toast. */
export function CopyRow({
  text,
  label,
  hint,
  copiedLabel,
}: TextRowProps & { copiedLabel: string }) {
  const { clipboard } = useAdapters();
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === text;
  return (
    <Row
      icon={isCopied ? Check : Copy}
      tone={isCopied ? 'success' : 'brand'}
      label={isCopied ? copiedLabel : label}
      hint={hint}
      hasChevron={false}
      onPress={() => {
        clipboard.copyText(text);
        setCopiedText(text);
      }}
    />
  );
}
