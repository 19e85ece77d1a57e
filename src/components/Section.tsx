import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from './SectionLabel';

interface SectionProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5">
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}
