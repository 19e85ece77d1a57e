import type { Departure } from '../../store/slices/fleet';
import { formatCount } from '../../utils/text';

interface DepartureText {
  title: string;
  message: string;
}

/** The server does not tell a removal from a deleted fleet, so the message names both. */
export function describeDeparture({
  fleetName,
  wasVoluntary,
  draftCount,
  droppedVisitCount,
  droppedVisitNotes,
}: Departure): DepartureText {
  const name = fleetName ?? 'your fleet';
  const sentences = [
    !wasVoluntary && 'The owner removed you or deleted the fleet.',
    "The fleet's finds are no longer on this phone.",
    draftCount > 0 &&
      `Your unsent work is kept as ${formatCount(draftCount, 'draft')} for your next fleet.`,
    droppedVisitCount > 0 && `${formatCount(droppedVisitCount, 'visit')} could not be sent.`,
    ...droppedVisitNotes.map(note => `Your note: “${note}”`),
  ];
  return {
    title: wasVoluntary ? `You have left ${name}` : `You are no longer in ${name}`,
    message: sentences.filter(Boolean).join(' '),
  };
}
