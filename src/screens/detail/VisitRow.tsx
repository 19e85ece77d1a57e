import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { VisitSyncBadge } from '../../components/VisitSyncBadge';
import type { Visit } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import { formatDay } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { useChefName } from './useChefName';

interface VisitRowProps {
  visit: Visit;
  /** Offered only on the chef's own visit. */
  onEdit: () => void;
}

export function VisitRow({ visit, onEdit }: VisitRowProps): ReactElement {
  const chefName = useChefName(visit.userId);
  const isOwn = useAppSelector(selectUserId) === visit.userId;
  const day = formatDay(visit.visitDate);
  const isFound = visit.outcome === 'found';
  const note = visit.note || (isFound ? 'Visit confirmed' : null);

  const content = (
    <View className="flex-row gap-3 py-2">
      <Avatar userId={visit.userId} displayName={chefName} size={36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Typography variant="label" className="flex-1">
            {isOwn ? 'You' : chefName}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {day}
          </Typography>
          {isOwn && <Icon icon={Pencil} size={15} color="primary" />}
        </View>
        {!isFound && (
          <Typography variant="labelSmall" color="warning">
            It wasn't there
          </Typography>
        )}
        {note ? (
          <Typography variant="bodySmall" color="textSecondary">
            {note}
          </Typography>
        ) : null}
        <VisitSyncBadge visitId={visit.id} />
      </View>
    </View>
  );

  return isOwn ? (
    <Pressable
      role="button"
      aria-label={joinParts('Edit your visit', day, !isFound && "It wasn't there", note)}
      onPress={onEdit}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  ) : (
    content
  );
}
