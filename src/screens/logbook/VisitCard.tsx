import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FindSourceLine } from '../../components/FindSourceLine';
import { FindThumbnail } from '../../components/FindThumbnail';
import { HighlightedText } from '../../components/HighlightedText';
import { Typography } from '../../components/Typography';
import { VisitSyncBadge } from '../../components/VisitSyncBadge';
import type { Find, Visit } from '../../services/apiTypes';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';

interface VisitCardProps {
  find: Find;
  visit: Visit;
  searchWords: string[];
  onPress: (findId: string) => void;
  /** Shown under the note. */
  children: ReactNode;
}

function DateColumn({ visitDate }: Pick<Visit, 'visitDate'>): ReactElement {
  const date = parseISO(visitDate);
  return (
    <View className="w-11 items-center pt-3">
      <Typography variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {format(date, 'dd')}
      </Typography>
      <Typography
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="text-center"
      >
        {format(date, 'MMM')}
        {!isThisYear(date) && `\n${date.getFullYear()}`}
      </Typography>
    </View>
  );
}

export function VisitCard({
  find,
  visit,
  searchWords,
  onPress,
  children,
}: VisitCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress(find.id)}
      className="-ml-1 flex-row gap-2 pt-2.5 active:opacity-70"
    >
      <DateColumn visitDate={visit.visitDate} />
      <Card className="flex-1 gap-2 p-3">
        <View className="flex-row items-center gap-3">
          <FindThumbnail category={find.category} media={find.media} size={48} />
          <View className="flex-1">
            <Typography variant="heading" numberOfLines={searchWords.length > 0 ? undefined : 2}>
              <HighlightedText text={find.ingredient} words={searchWords} isSerif />
            </Typography>
            <FindSourceLine find={find} searchWords={searchWords} />
          </View>
        </View>
        {visit.outcome === 'not_found' && (
          <View className="flex-row">
            <Badge label="It wasn't there" icon={CircleOff} tone="warning" />
          </View>
        )}
        {visit.note ? (
          <Typography variant="bodySmall">
            <HighlightedText text={visit.note} words={searchWords} />
          </Typography>
        ) : null}
        {children}
        <VisitSyncBadge visitId={visit.id} />
      </Card>
    </Pressable>
  );
}
