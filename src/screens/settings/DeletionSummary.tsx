import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { type Fact, FactList } from '../../components/FactList';
import { Section } from '../../components/Section';

const DELETED_DATA: Fact[] = [
  {
    icon: MapPin,
    title: 'Your finds, photos and videos',
    text: 'They disappear for every chef, even in fleets you have left.',
  },
  {
    icon: BookOpen,
    title: 'Your visits and history',
    text: 'Visit notes, explored finds and substitutes.',
  },
  {
    icon: Smartphone,
    title: 'Drafts and unsent work',
    text: 'Everything kept for you on this phone.',
  },
  {
    icon: UserRound,
    title: 'Your name and sign-in',
    text: 'You are signed out on every phone.',
  },
];

interface DeletionSummaryProps {
  /** Set when the user is the only member of a fleet, which goes with the account. */
  deletedFleetName: string | undefined;
}

export function DeletionSummary({ deletedFleetName }: DeletionSummaryProps): ReactElement {
  const fleetFact = {
    icon: Sailboat,
    title: `Your fleet, ${deletedFleetName}`,
    text: 'You are its only chef, so it goes too, with any finds by former members.',
  };
  return (
    <Section label="What will be deleted">
      <FactList
        tone="danger"
        facts={deletedFleetName ? [...DELETED_DATA, fleetFact] : DELETED_DATA}
      />
    </Section>
  );
}
