import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-surface', className)}
      {...viewProps}
    />
  );
}
