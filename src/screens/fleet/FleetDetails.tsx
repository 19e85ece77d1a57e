import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import type { Fleet } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectUserId } from '../../store/slices/session';
import { formatFullDate } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { FleetActions } from './FleetActions';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';
import { FleetSheets } from './sheets/FleetSheets';
import { useFleetSheets } from './useFleetSheets';

interface FleetDetailsProps {
  fleet: Fleet;
}

export function FleetDetails({ fleet }: FleetDetailsProps): ReactElement {
  const isOwner = useAppSelector(selectUserId) === fleet.ownerId;
  const isOffline = useAppSelector(selectIsOffline);
  const sheets = useFleetSheets(fleet);
  const canManage = isOwner && !isOffline;

  return (
    <>
      <View className="gap-0.5">
        <ScreenTitle>{fleet.name}</ScreenTitle>
        <Typography variant="bodySmall" color="textSecondary">
          {joinParts(
            formatCount(fleet.members.length, 'chef'),
            `since ${formatFullDate(fleet.createdAt)}`,
          )}
        </Typography>
      </View>
      <OfflineBanner message="Changes to the fleet need a connection." />
      {isOwner && (
        <InviteCard
          fleet={fleet}
          onReplaceCode={canManage ? () => sheets.openSheet('newCode') : undefined}
        />
      )}
      <Section label="Chefs">
        <ListGroup>
          {fleet.members.map(member => (
            <MemberRow
              key={member.userId}
              member={member}
              onPress={
                canManage && member.role === 'member'
                  ? () => sheets.openSheet('member', member)
                  : undefined
              }
            />
          ))}
        </ListGroup>
        {!isOwner && (
          <Typography variant="caption" color="textSecondary">
            To invite a chef, ask the owner for the code.
          </Typography>
        )}
      </Section>
      <FleetActions
        isOwner={isOwner}
        hasOtherMembers={fleet.members.length > 1}
        isDisabled={isOffline}
        onSelect={sheets.openSheet}
      />
      <FleetSheets {...sheets} />
    </>
  );
}
