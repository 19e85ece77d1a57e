import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tones';
import { IconCircle } from './IconCircle';
import { ListGroup } from './ListGroup';
import { Typography } from './Typography';

export interface Fact {
  icon: LucideIcon;
  title: string;
  text: string;
}

interface FactListProps {
  facts: Fact[];
  tone?: Tone;
}

/** A card of statements to read. None of its rows is a control. */
export function FactList({ facts, tone }: FactListProps): ReactElement {
  return (
    <ListGroup>
      {facts.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3 px-4 py-3">
          <IconCircle icon={icon} tone={tone} size={40} />
          <View className="flex-1 gap-0.5">
            <Typography variant="label">{title}</Typography>
            <Typography variant="caption" color="textSecondary">
              {text}
            </Typography>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
