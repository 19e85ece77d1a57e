import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSubstituteHistory } from '../../hooks/useSubstituteHistory';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { normalizeText } from '../../utils/search';
import { SaveToFindButton } from './SaveToFindButton';
import { SubstitutesLayout } from './SubstitutesLayout';
import { useRequestAvailability } from './useRequestAvailability';
import { useSubstituteRequest } from './useSubstituteRequest';

export function FindSubstitutesScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'FindSubstitutes'>): ReactElement {
  const find = useAppSelector(state => selectFind(state, route.params.findId));
  const ingredient = find?.ingredient ?? '';
  const request = useSubstituteRequest(ingredient);
  const availability = useRequestAvailability();
  const earlierResults = useSubstituteHistory().results.filter(
    result => normalizeText(result.ingredient) === normalizeText(ingredient),
  );
  const { result } = request;

  const showFirstResult = useEffectEvent(() => {
    if (availability.status === 'available') {
      request.submit();
    } else if (earlierResults[0]) {
      request.showEarlierResult(earlierResults[0]);
    }
  });
  useEffect(() => showFirstResult(), []);

  return (
    <SubstitutesLayout
      request={request}
      availability={availability}
      recentResults={earlierResults}
      header={<ScreenHeader title="Substitutes" />}
      footer={
        find &&
        result && (
          <SaveToFindButton find={find} result={result} onDone={() => navigation.goBack()} />
        )
      }
    />
  );
}
