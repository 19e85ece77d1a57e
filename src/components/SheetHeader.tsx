import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2">
      <Typography role="heading" variant="title" className="flex-1 py-2">
        {title}
      </Typography>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
}
