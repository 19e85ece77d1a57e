import { buildFind, buildVisit } from '../../test-utils/factories';
import { countPorts, createLogbook } from './logbook';

const userId = 'chef';

it('orders explored finds by when they were last opened', () => {
  const [first, unopened, second] = [buildFind(), buildFind(), buildFind()];
  const lastOpenedAt = {
    [first.id]: '2027-01-01T10:00:00.000Z',
    [second.id]: '2027-01-02T10:00:00.000Z',
    deletedFindId: '2027-01-03T10:00:00.000Z',
  };

  const { entries } = createLogbook([first, unopened, second], lastOpenedAt, userId);

  expect(entries.explored.map(entry => entry.find)).toEqual([second, first]);
});

it("lists only the chef's own finds, newest first", () => {
  const older = buildFind({ authorId: userId, createdAt: '2026-12-01T10:00:00.000Z' });
  const newer = buildFind({ authorId: userId, createdAt: '2027-01-01T10:00:00.000Z' });

  const { entries } = createLogbook([older, buildFind(), newer], {}, userId);

  expect(entries.finds.map(entry => entry.find)).toEqual([newer, older]);
});

it("lists only the chef's own visits, newest first within a day too", () => {
  const morning = buildVisit({ userId, visitedAt: '2027-01-05T07:00:00.000Z' });
  const evening = buildVisit({ userId, visitedAt: '2027-01-05T18:00:00.000Z' });
  const dayBefore = buildVisit({ userId, visitedAt: '2027-01-04T20:00:00.000Z' });
  const finds = [
    buildFind({ visits: [buildVisit(), morning, dayBefore] }),
    buildFind({ visits: [evening] }),
  ];

  const { entries } = createLogbook(finds, {}, userId);

  expect(entries.visits.map(entry => entry.visit)).toEqual([evening, morning, dayBefore]);
});

it('counts each named place that the chef logged or visited once', () => {
  const explored = buildFind({ placeLabel: 'Palma, Spain' });
  const finds = [
    buildFind({ authorId: userId, placeLabel: 'Sète, France' }),
    buildFind({ authorId: userId, placeLabel: 'sete, france' }),
    buildFind({ authorId: userId, placeLabel: null }),
    buildFind({ placeLabel: 'Nice, France', visits: [buildVisit({ userId })] }),
    explored,
  ];

  const { entries } = createLogbook(finds, { [explored.id]: explored.createdAt }, userId);

  expect(countPorts(entries)).toBe(2);
});
