import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

const NAME_WIDTH_CLASSES = ['w-44', 'w-36', 'w-24'];

export function SuggestionsSkeleton(): ReactElement {
  return (
    <Skeleton label="Finding substitutes">
      <View className="gap-3">
        {NAME_WIDTH_CLASSES.map(widthClass => (
          <Card key={widthClass} className="gap-2.5 p-4">
            <View className="flex-row justify-between">
              <SkeletonBlock className={`h-6 rounded-lg ${widthClass}`} />
              <SkeletonBlock className="h-6 w-14 rounded-pill" />
            </View>
            <SkeletonBlock className="h-3.5 rounded-lg" />
            <SkeletonBlock className="h-3.5 w-2/3 rounded-lg" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
