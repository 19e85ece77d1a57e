import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel';
import { Typography } from '../../components/Typography';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { INVITE_CODE_LENGTH } from './fleetInput';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
/** In a narrower window a W in the title size touches the edges of its tile. */
const MIN_LARGE_TYPE_WIDTH = 360;

interface InviteCodeProps {
  /** Null while a replaced code is being fetched. */
  code: string | null;
}

export function InviteCode({ code }: InviteCodeProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TYPE_WIDTH;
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
              index === GROUP_LENGTH && 'ml-1.5',
            )}
          >
            <Typography
              variant={isNarrow ? 'heading' : 'title'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {code?.[index]}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}
