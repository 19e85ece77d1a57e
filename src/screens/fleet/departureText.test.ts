import { describeDeparture } from './departureText';

it('explains a removal and counts the drafts', () => {
  const text = describeDeparture({ fleetName: 'North Star', wasVoluntary: false, draftCount: 2 });

  expect(text.title).toBe('You are no longer in North Star');
  expect(text.message).toMatch(/removed you.*2 drafts/);
});

it('mentions neither a removal nor drafts after a plain leave', () => {
  const text = describeDeparture({ fleetName: null, wasVoluntary: true, draftCount: 0 });

  expect(text).toEqual({
    title: 'You have left your fleet',
    message: "The fleet's finds are no longer on this phone.",
  });
});
