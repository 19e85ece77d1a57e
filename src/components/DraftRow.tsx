import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Draft } from '../store/drafts/draft';
import { formatDay } from '../utils/dates';
import { joinParts } from '../utils/text';
import { Badge } from './Badge';
import { FindThumbnail } from './FindThumbnail';
import { Typography } from './Typography';

interface DraftRowProps {
  draft: Draft;
  onPress: (draftId: string) => void;
}

export function DraftRow({ draft, onPress }: DraftRowProps): ReactElement {
  const { fields, location, media, original, updatedAt } = draft;
  const details = joinParts(fields.supplierName.trim(), location?.placeLabel);
  return (
    <Pressable
      role="button"
      onPress={() => onPress(draft.id)}
      className="flex-row gap-3 py-3 active:opacity-70"
    >
      <FindThumbnail category={fields.category ?? 'other'} media={media} size={64} />
      <View className="flex-1 justify-center gap-0.5">
        <Typography variant="heading" numberOfLines={1}>
          {fields.ingredient.trim() || 'Unnamed find'}
        </Typography>
        {details ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </Typography>
        ) : null}
        <View className="flex-row">
          <Badge
            icon={PencilLine}
            label={joinParts(original ? 'Unsaved edit' : 'Draft', formatDay(updatedAt))}
          />
        </View>
      </View>
    </Pressable>
  );
}
