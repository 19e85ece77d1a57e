import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        illustration={<IconCircle icon={LifeBuoy} />}
        title="Something went wrong"
        message="Your drafts and unsent finds are safe on this phone."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}
