import { ANTIBES, buildFind } from '../../../test-utils/factories';
import { createEditDraft } from '../../store/drafts/draft';
import { describeLocationSource } from './locationText';

const draft = createEditDraft('find-1', buildFind(ANTIBES));

it.each([
  [{ ...ANTIBES, accuracyMeters: null }, 'Where it was logged'],
  [{ lat: 1, lng: 2, accuracyMeters: null }, 'Pinned on the map'],
  [{ lat: 1, lng: 2, accuracyMeters: 7.2 }, 'From GPS · within 8 m'],
  [{ lat: 1, lng: 2, accuracyMeters: 450 }, 'Rough GPS fix · within 450 m'],
])('describes the location %j of an edit as "%s"', (fields, expected) => {
  const location = { placeLabel: null, ...fields };

  expect(describeLocationSource({ ...draft, location })).toBe(expected);
});
