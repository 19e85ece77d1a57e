import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import type { PickSource } from '../../../store/thunks/draftMedia';

const SECONDARY_SOURCES: { source: PickSource; label: string; icon: LucideIcon }[] = [
  { source: 'gallery', label: 'Gallery', icon: Images },
  { source: 'video', label: 'Video', icon: Video },
];

export function MediaSourceButtons({
  onPick,
}: {
  onPick: (source: PickSource) => void;
}): ReactElement {
  return (
    <View className="min-h-32 flex-row gap-2.5">
      <Pressable
        role="button"
        onPress={() => onPick('camera')}
        className="flex-1 items-center justify-center gap-2 rounded-card bg-primary-muted p-2 active:opacity-70"
      >
        <Icon icon={Camera} size={30} color="primary" />
        <Typography variant="label" color="primary" className="text-center">
          Take photo
        </Typography>
      </Pressable>
      <View className="min-w-[38%] gap-2.5">
        {SECONDARY_SOURCES.map(({ source, label, icon }) => (
          <Pressable
            key={source}
            role="button"
            onPress={() => onPick(source)}
            className="min-h-12 grow flex-row items-center justify-center gap-2 rounded-card border border-border bg-surface px-3 active:opacity-70"
          >
            <Icon icon={icon} />
            <Typography variant="label">{label}</Typography>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
