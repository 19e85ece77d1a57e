import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { LabelReminder } from '../../components/LabelReminder';
import { ListGroup } from '../../components/ListGroup';
import { SuggestionSummary } from '../../components/SuggestionSummary';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useSubstituteHistory } from '../../hooks/useSubstituteHistory';
import type { SubstituteResult } from '../../services/apiTypes';
import { substitutesApi } from '../../store/api/substitutesApi';
import { listConditions } from '../../utils/exclusions';
import { joinParts } from '../../utils/text';

interface SavedResultProps {
  result: SubstituteResult;
  onRemove: () => void;
}

function SavedResult({ result, onRemove }: SavedResultProps): ReactElement {
  return (
    <>
      <ListGroup>
        <View className="gap-1 px-4 pb-3 pt-2">
          <View className="flex-row items-center gap-2">
            <Icon icon={Lock} size={14} color="textSecondary" />
            <Typography variant="caption" color="textSecondary" className="flex-1">
              Only you see this
            </Typography>
            <TextButton
              label="Remove"
              accessibilityLabel="Remove these substitutes"
              onPress={onRemove}
            />
          </View>
          <Typography variant="labelSmall">
            {joinParts(`Instead of ${result.ingredient}`, ...listConditions(result))}
          </Typography>
        </View>
        {result.suggestions.map((suggestion, index) => (
          <SuggestionSummary key={index} suggestion={suggestion} />
        ))}
      </ListGroup>
      <LabelReminder model={result.model} />
    </>
  );
}

interface SavedSubstitutesProps {
  findId: string;
}

/** The substitutes that the chef saved as private notes on a find. */
export function SavedSubstitutes({ findId }: SavedSubstitutesProps): ReactElement | null {
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const savedResults = useSubstituteHistory().results.filter(result => result.findId === findId);
  const [setSubstituteFind] = substitutesApi.useSetSubstituteFindMutation();

  const removeResult = async (resultId: string): Promise<void> => {
    await setSubstituteFind({ resultId, findId: null }).unwrap();
    const restoreResult = (): void =>
      reportFailure(setSubstituteFind({ resultId, findId }).unwrap());
    showToast({
      message: 'Substitutes removed',
      action: { label: 'Undo', onPress: restoreResult },
    });
  };

  if (savedResults.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <Typography role="heading" variant="title">
        Your substitutes
      </Typography>
      {savedResults.map(result => (
        <SavedResult
          key={result.id}
          result={result}
          onRemove={() => reportFailure(removeResult(result.id))}
        />
      ))}
    </View>
  );
}
