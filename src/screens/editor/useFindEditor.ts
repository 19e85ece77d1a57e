import { useEffect } from 'react';
import { useDismissToast } from '../../components/Toast';
import type { FormFieldName } from '../../store/drafts/validation';
import { useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { useDraftId, useDraftSelector } from './editorContext';
import { type MediaPickerState, useMediaPicker } from './media/useMediaPicker';
import { type FieldScroll, useFieldScroll } from './useFieldScroll';
import { type Gps, useGps } from './useGps';
import { type LeaveGuard, useLeaveGuard } from './useLeaveGuard';
import { usePlaceLookup } from './usePlaceLookup';
import { type Submission, useSubmission } from './useSubmission';

/** Without a photo, the required fields come first. */
const TEXT_FIELD_ORDER: FormFieldName[] = [
  'ingredient',
  'category',
  'location',
  'supplierName',
  'price',
  'notesPrice',
  'notesQuality',
  'notesAvailability',
  'notesSourcing',
];

/** With a photo, the fields that analysis fills come first, to be checked at a glance. */
const PHOTO_FIELD_ORDER: FormFieldName[] = [
  'ingredient',
  'category',
  'notesQuality',
  'supplierName',
  'price',
  'notesPrice',
  'location',
  'notesAvailability',
  'notesSourcing',
];

interface FindEditor {
  isEdit: boolean;
  /** True when the edited find was deleted from another phone. */
  isDeleted: boolean;
  fieldNames: FormFieldName[];
  gps: Gps;
  picker: MediaPickerState;
  leaveGuard: LeaveGuard;
  fieldScroll: FieldScroll;
  submission: Submission;
}

export function useFindEditor(): FindEditor {
  const draftId = useDraftId();
  const isEdit = useDraftSelector(draft => draft.original !== null);
  const isDeleted = useAppSelector(state => isEdit && !selectFind(state, draftId));
  const hasPhoto = useDraftSelector(draft => draft.media.some(item => item.kind === 'photo'));
  const fieldNames = hasPhoto ? PHOTO_FIELD_ORDER : TEXT_FIELD_ORDER;

  const gps = useGps();
  const picker = useMediaPicker();
  const leaveGuard = useLeaveGuard(picker.isImporting);
  const fieldScroll = useFieldScroll();
  const submission = useSubmission({
    fieldNames,
    onInvalid: fieldScroll.scrollToField,
    onSaved: leaveGuard.allowLeaving,
  });
  usePlaceLookup();

  // The previous find's "Find logged" would read as this one's.
  const dismissToast = useDismissToast();
  useEffect(() => dismissToast(), [dismissToast]);

  return { isEdit, isDeleted, fieldNames, gps, picker, leaveGuard, fieldScroll, submission };
}
