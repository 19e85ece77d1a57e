import { useState } from 'react';
import type { Fleet } from '../../services/apiTypes';
import type { FleetMember, FleetSheetName, FleetSheetProps } from './sheetTypes';

export interface FleetSheetController {
  /** The subject of the member sheets. It outlives a sheet, which still shows it while closing. */
  member: FleetMember | undefined;
  /** The sheet that began the current sequence of sheets. */
  firstSheetName: FleetSheetName | null;
  openSheet: (name: FleetSheetName, member?: FleetMember) => void;
  getSheetProps: (name: FleetSheetName) => FleetSheetProps;
}

/** Keeps at most one of Fleet settings' sheets open. */
export function useFleetSheets(fleet: Fleet): FleetSheetController {
  const [openName, setOpenName] = useState<FleetSheetName | null>(null);
  const [firstSheetName, setFirstSheetName] = useState<FleetSheetName | null>(null);
  const [member, setMember] = useState<FleetMember>();

  return {
    member,
    firstSheetName,
    openSheet: (name, nextMember = member) => {
      setMember(nextMember);
      setFirstSheetName(openName ? firstSheetName : name);
      setOpenName(name);
    },
    getSheetProps: name => ({
      fleet,
      isOpen: name === openName,
      // A request can finish after the chef has moved on to another sheet.
      onClose: () => setOpenName(current => (current === name ? null : current)),
    }),
  };
}
