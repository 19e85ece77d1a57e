import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LabelReminder } from '../../components/LabelReminder';
import { TextButton } from '../../components/TextButton';
import { useChefPosition } from '../../hooks/useChefPosition';
import type { SubstituteResult } from '../../services/apiTypes';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  result: SubstituteResult;
  /** Absent while a new request is not possible. */
  onRetry?: () => void;
}

export function SuggestionList({ result, onRetry }: SuggestionListProps): ReactElement {
  const navigation = useNavigation();
  const chefPosition = useChefPosition();
  return (
    <View className="gap-3">
      {result.suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={`${result.id}/${index}`}
          suggestion={suggestion}
          missingIngredient={result.ingredient}
          chefPosition={chefPosition}
        />
      ))}
      <LabelReminder model={result.model} />
      <View className="flex-row justify-center gap-8">
        {onRetry && <TextButton label="Retry" icon={RotateCw} onPress={onRetry} />}
        <TextButton
          label="Report"
          accessibilityLabel="Report these suggestions"
          icon={Flag}
          color="textSecondary"
          onPress={() =>
            navigation.navigate('Report', { topic: 'ai_output', subjectId: result.id })
          }
        />
      </View>
    </View>
  );
}
