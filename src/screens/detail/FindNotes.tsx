import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Typography } from '../../components/Typography';
import type { Find } from '../../services/apiTypes';
import { listFindNotes, type NoteName } from '../../utils/findNotes';

const NOTE_ICONS: Record<NoteName, LucideIcon> = {
  notesQuality: Award,
  notesPrice: Tag,
  notesAvailability: CalendarDays,
  notesSourcing: Truck,
};

export function FindNotes({ find }: { find: Find }): ReactElement | null {
  const notes = listFindNotes(find);
  if (notes.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      {notes.map(({ name, label, text }) => (
        <View key={name} className="flex-row gap-3 border-t border-border pt-3">
          <View className="pt-0.5">
            <Icon icon={NOTE_ICONS[name]} size={19} color="primary" />
          </View>
          <View className="flex-1 gap-0.5">
            <SectionLabel>{label}</SectionLabel>
            <Typography selectable>{text}</Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
