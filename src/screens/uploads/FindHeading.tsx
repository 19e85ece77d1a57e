import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FindThumbnail } from '../../components/FindThumbnail';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { joinParts } from '../../utils/text';
import { getFindName } from './descriptions';
import { LEADING_SIZE } from './WorkRow';

interface FindHeadingProps {
  /** Undefined for a find that was deleted. */
  find: Find | undefined;
}

export function FindHeading({ find }: FindHeadingProps): ReactElement {
  const navigation = useNavigation();
  const canOpen = useAppSelector(state => Boolean(find && selectFind(state, find.id)));
  const origin = joinParts(find?.supplierName, find?.placeLabel);
  return (
    <Pressable
      role="button"
      disabled={!canOpen}
      onPress={() => find && navigation.navigate('FindDetail', { findId: find.id })}
      className="flex-row items-center gap-3 p-3.5 active:opacity-70"
    >
      <FindThumbnail
        category={find?.category ?? 'other'}
        media={find?.media ?? []}
        size={LEADING_SIZE}
        className="rounded-xl"
      />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={2}>
          {getFindName(find)}
        </Typography>
        {origin ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {origin}
          </Typography>
        ) : null}
      </View>
      {canOpen && <Icon icon={ChevronRight} color="textSecondary" />}
    </Pressable>
  );
}
