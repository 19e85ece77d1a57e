import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label row. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, labelAccessory, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Typography variant="captionStrong" color="textSecondary" className="shrink">
          {label}
        </Typography>
        {labelAccessory}
      </View>
      {children}
      {error ? (
        <View role="alert" accessible className="flex-row gap-1.5">
          <View className="pt-px">
            <Icon icon={CircleAlert} size={16} color="danger" />
          </View>
          <Typography variant="caption" color="danger" className="flex-1">
            {error}
          </Typography>
        </View>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}
