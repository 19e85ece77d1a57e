import { describeDeparture } from './departureText';

const REMOVAL = {
  fleetName: 'North Star',
  wasVoluntary: false,
  draftCount: 0,
  droppedVisitCount: 0,
  droppedVisitNotes: [],
};

it('explains a removal and counts the drafts', () => {
  const text = describeDeparture({ ...REMOVAL, draftCount: 2 });

  expect(text.title).toBe('You are no longer in North Star');
  expect(text.message).toMatch(/removed you.*2 drafts/);
});

it('counts the dropped visits and quotes their notes', () => {
  const text = describeDeparture({
    ...REMOVAL,
    droppedVisitCount: 2,
    droppedVisitNotes: ['Sold out by ten.'],
  });

  expect(text.message).toContain('2 visits could not be sent. Your note: “Sold out by ten.”');
});

it('mentions neither a removal nor drafts after a plain leave', () => {
  const text = describeDeparture({ ...REMOVAL, fleetName: null, wasVoluntary: true });

  expect(text).toEqual({
    title: 'You have left your fleet',
    message: "The fleet's finds are no longer on this phone.",
  });
});
