import type { ReactElement } from 'react';
import type { FleetSheetController } from '../useFleetSheets';
import { ChooseOwnerSheet } from './ChooseOwnerSheet';
import { DeleteFleetSheet } from './DeleteFleetSheet';
import { LeaveFleetSheet } from './LeaveFleetSheet';
import { MemberSheet } from './MemberSheet';
import { NewCodeSheet } from './NewCodeSheet';
import { OwnerLeaveSheet } from './OwnerLeaveSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RenameFleetSheet } from './RenameFleetSheet';
import { TransferSheet } from './TransferSheet';

export function FleetSheets({
  member,
  firstSheetName,
  openSheet,
  getSheetProps,
}: FleetSheetController): ReactElement {
  return (
    <>
      <RenameFleetSheet {...getSheetProps('rename')} />
      <NewCodeSheet {...getSheetProps('newCode')} />
      <ChooseOwnerSheet
        {...getSheetProps('chooseOwner')}
        onChoose={newOwner => openSheet('transfer', newOwner)}
      />
      <OwnerLeaveSheet
        {...getSheetProps('ownerLeave')}
        onTransfer={() => openSheet('chooseOwner')}
        onDelete={() => openSheet('delete')}
      />
      <LeaveFleetSheet {...getSheetProps('leave')} />
      <DeleteFleetSheet {...getSheetProps('delete')} />
      {member && (
        <>
          <MemberSheet
            {...getSheetProps('member')}
            member={member}
            onTransfer={() => openSheet('transfer')}
            onRemove={() => openSheet('removeMember')}
          />
          <TransferSheet
            {...getSheetProps('transfer')}
            member={member}
            onTransferred={firstSheetName === 'ownerLeave' ? () => openSheet('leave') : undefined}
          />
          <RemoveMemberSheet {...getSheetProps('removeMember')} member={member} />
        </>
      )}
    </>
  );
}
