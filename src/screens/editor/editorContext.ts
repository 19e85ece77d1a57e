import { createContext, useCallback, useContext } from 'react';
import type { Draft, DraftFields } from '../../store/drafts/draft';
import { editFields } from '../../store/drafts/suggestions';
import { type FormFieldName, getFieldError } from '../../store/drafts/validation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/slices/drafts';
import { updateDraft } from '../../store/thunks/drafts';
import type { RootState } from '../../store/types';

export const DraftIdContext = createContext('');
/** True once the chef has tried to save, which reveals the errors of required fields. */
export const HasSubmittedContext = createContext(false);

export function useDraftId(): string {
  return useContext(DraftIdContext);
}

export function requireDraft(state: RootState, draftId: string): Draft {
  const draft = selectDraft(state, draftId);
  if (!draft) {
    throw new Error(`Draft ${draftId} does not exist.`);
  }
  return draft;
}

/** Each field selects only its own part of the draft, so a keystroke renders that field alone. */
export function useDraftSelector<Value>(select: (draft: Draft) => Value): Value {
  const draftId = useDraftId();
  return useAppSelector(state => select(requireDraft(state, draftId)));
}

export function useUpdateDraft(): (update: (draft: Draft) => Draft) => void {
  const dispatch = useAppDispatch();
  const draftId = useDraftId();
  return useCallback(update => dispatch(updateDraft(draftId, update)), [dispatch, draftId]);
}

export function useEditFields(): (changes: Partial<DraftFields>) => void {
  const update = useUpdateDraft();
  return changes => update(draft => editFields(draft, changes));
}

/** Returns the field's error after the first attempt to save, or at once if `isImmediate`. */
export function useFieldError(name: FormFieldName, isImmediate = false): string | undefined {
  const isShown = useContext(HasSubmittedContext) || isImmediate;
  return useDraftSelector(draft => (isShown ? getFieldError(draft, name) : undefined));
}
