import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Typography } from '../../components/Typography';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { INVITE_CODE_LENGTH } from './fleetInput';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

interface InviteCodeProps {
  /** Null while a replaced code is being fetched. */
  code: string | null;
}

export function InviteCode({ code }: InviteCodeProps): ReactElement {
  return (
    <View className="items-center gap-3">
      <SectionLabel>Invite code</SectionLabel>
      <View
        accessible
        role="img"
        // The spaces make a screen reader spell the code out.
        aria-label={code ? `Invite code ${[...code].join(' ')}` : 'Fetching the new invite code'}
        className="flex-row gap-1 self-stretch"
      >
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-[50px] flex-1 items-center justify-center rounded-[10px] bg-surface-muted',
              index === GROUP_LENGTH && 'ml-2.5',
            )}
          >
            <Typography variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {code?.[index]}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}
