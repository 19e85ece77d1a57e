import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

const ROW_COUNT = 5;

export function LogbookSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading your logbook">
      <SkeletonBlock className="mt-4 h-3 w-28 rounded-pill" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <SkeletonBlock className="h-16 w-16 rounded-input" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2 rounded-pill" />
            <SkeletonBlock className="h-3 w-3/4 rounded-pill" />
            <SkeletonBlock className="h-3 w-1/3 rounded-pill" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
