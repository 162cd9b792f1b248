import { useContext } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from '../../../components';
import { TvText, UnitContext } from './scale';

export function TvCard({ style, ...props }: ViewProps) {
  const unit = useContext(UnitContext);
  const cardStyle = {
    gap: 0,
    padding: 1.1 * unit,
    borderRadius: 1.5 * unit,
    overflow: 'hidden',
  } as const;
  return <Card {...props} style={[cardStyle, style]} />;
}

export function TvCardTitle({ title }: { title: string }) {
  const unit = useContext(UnitContext);
  return (
    <TvText
      role="heading"
      variant="section"
      size={1.1}
      weight="800"
      color="textSecondary"
      style={{ marginBottom: 0.5 * unit }}
    >
      {title}
    </TvText>
  );
}
