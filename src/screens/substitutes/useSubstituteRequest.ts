import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAiConsent } from '../../hooks/useAiConsent';
import { type ApiFailure, toApiFailure } from '../../services/apiFailure';
import type { SubstituteResult } from '../../services/apiTypes';
import { substitutesApi } from '../../store/api/substitutesApi';
import {
  isResultCurrent,
  type SubstituteForm,
  type SubstituteFormErrors,
  toSubstituteForm,
  toSubstitutesRequest,
  validateSubstituteForm,
} from './substituteForm';

export interface SubstituteRequest {
  form: SubstituteForm;
  errors: SubstituteFormErrors;
  /** Null once the form differs from it: it would seem to respect an exclusion that it never had. */
  result: SubstituteResult | null;
  failure: ApiFailure | null;
  isLoading: boolean;
  consentSheet: ReactElement;
  changeForm: (changes: Partial<SubstituteForm>) => void;
  submit: () => void;
  showEarlierResult: (result: SubstituteResult) => void;
}

export function useSubstituteRequest(initialIngredient: string): SubstituteRequest {
  const [form, setForm] = useState<SubstituteForm>({
    ingredient: initialIngredient,
    context: '',
    excludedIngredients: [],
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [earlierResult, setEarlierResult] = useState<SubstituteResult | null>(null);
  const [suggestSubstitutes, { data, error, isLoading, reset }] =
    substitutesApi.useSuggestSubstitutesMutation();
  const { runWithConsent, consentSheet } = useAiConsent();
  const errors = validateSubstituteForm(form);
  const latestResult = earlierResult ?? data;

  const submit = (): void => {
    const hasErrors = Object.values(errors).some(Boolean);
    setHasSubmitted(hasErrors);
    if (hasErrors || isLoading) {
      return;
    }
    Keyboard.dismiss();
    runWithConsent(() => {
      setEarlierResult(null);
      void suggestSubstitutes(toSubstitutesRequest(form));
    });
  };

  const showEarlierResult = (result: SubstituteResult): void => {
    reset();
    setEarlierResult(result);
    setForm(toSubstituteForm(result));
  };

  return {
    form,
    errors: hasSubmitted ? errors : {},
    result: latestResult && isResultCurrent(latestResult, form) ? latestResult : null,
    failure: error ? toApiFailure(error) : null,
    isLoading,
    consentSheet,
    changeForm: changes => setForm(current => ({ ...current, ...changes })),
    submit,
    showEarlierResult,
  };
}
