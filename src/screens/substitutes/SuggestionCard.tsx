import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { FindThumbnail } from '../../components/FindThumbnail';
import { Icon } from '../../components/Icon';
import { SuggestionSummary } from '../../components/SuggestionSummary';
import { Typography } from '../../components/Typography';
import type { RootStackParamList } from '../../navigation/routes';
import type { Find, Schemas } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectFinds } from '../../store/selectors/finds';
import { type Coordinates, listNearest } from '../../utils/geo';
import { joinParts } from '../../utils/text';
import { listFindsOfSuggestion } from './loggedIngredients';

interface SuggestionCardProps {
  suggestion: Schemas['SubstituteSuggestion'];
  missingIngredient: string;
  chefPosition: Coordinates | null;
}

/** Returns the nearest of `finds`, or the newest when the chef's position is unknown. */
function chooseFind(finds: Find[], chefPosition: Coordinates | null): Find | undefined {
  const sortedFinds = chefPosition
    ? listNearest(finds, chefPosition, 1)
    : finds.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  return sortedFinds[0];
}

export function SuggestionCard({
  suggestion,
  missingIngredient,
  chefPosition,
}: SuggestionCardProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const finds = useAppSelector(selectFinds);
  const find = useMemo(
    () =>
      chooseFind(listFindsOfSuggestion(finds, suggestion.name, missingIngredient), chefPosition),
    [chefPosition, finds, missingIngredient, suggestion.name],
  );

  return (
    <Card testID="suggestion">
      <SuggestionSummary suggestion={suggestion} />
      {find && (
        <Pressable
          role="link"
          onPress={() => navigation.push('FindDetail', { findId: find.id })}
          className="flex-row items-center gap-3 border-t border-border px-4 py-2.5 active:opacity-60"
        >
          <FindThumbnail
            category={find.category}
            media={find.media}
            size={36}
            className="rounded-xl"
          />
          <View className="flex-1">
            <Typography variant="labelSmall" color="primary" numberOfLines={1}>
              {find.ingredient}
            </Typography>
            <Typography variant="caption" color="textSecondary" numberOfLines={1}>
              {joinParts('Logged by your fleet', find.placeLabel)}
            </Typography>
          </View>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Pressable>
      )}
    </Card>
  );
}
