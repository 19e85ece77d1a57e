import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { useLogbookExport } from '../../hooks/useLogbookExport';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

export function LogbookTitle({ subtitle }: { subtitle: string }): ReactElement {
  const { exportLogbook, isExporting } = useLogbookExport();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Typography role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Logbook
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {subtitle}
        </Typography>
      </View>
      <IconButton
        icon={Share}
        label="Export logbook"
        variant="outline"
        isLoading={isExporting}
        onPress={exportLogbook}
      />
    </View>
  );
}
