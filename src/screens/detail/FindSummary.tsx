import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { FreshnessBadge } from '../../components/FreshnessBadge';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Typography } from '../../components/Typography';
import type { Find } from '../../services/apiTypes';
import { useTheme } from '../../theme/ThemeProvider';
import { CATEGORY_LABELS } from '../../utils/categories';
import { formatFullDate } from '../../utils/dates';
import { formatAmount, formatPriceUnit } from '../../utils/price';
import { joinParts } from '../../utils/text';
import { useChefName } from './useChefName';

function Price({ find }: { find: Find }): ReactElement | null {
  const { priceAmount, priceCurrency, priceUnit } = find;
  if (priceAmount === null || priceCurrency === null) {
    return null;
  }
  return (
    <Typography variant="title">
      {formatAmount(priceAmount, priceCurrency)}
      {priceUnit && (
        <Typography variant="caption" color="textSecondary">
          {` ${formatPriceUnit(priceUnit)}`}
        </Typography>
      )}
    </Typography>
  );
}

export function FindSummary({ find }: { find: Find }): ReactElement {
  const tint = useTheme().getCategoryTint(find.category);
  const authorName = useChefName(find.authorId);
  const source = joinParts(find.supplierName, find.placeLabel);
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap justify-between gap-2">
        <Badge
          label={CATEGORY_LABELS[find.category]}
          icon={CATEGORY_ICONS[find.category]}
          tint={tint}
        />
        <FreshnessBadge visits={find.visits} showsVisitCount />
      </View>
      <View>
        <ScreenTitle selectable>{find.ingredient}</ScreenTitle>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {source ? (
            <Typography color="textSecondary" selectable className="shrink py-0.5">
              {source}
            </Typography>
          ) : null}
          <Price find={find} />
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <Avatar userId={find.authorId} displayName={authorName} size={28} />
        <Typography variant="caption" color="textSecondary" className="flex-1">
          <Typography variant="captionStrong">{authorName}</Typography>
          {` · ${joinParts(formatFullDate(find.createdAt), find.aiAssisted && 'Drafted with AI')}`}
        </Typography>
      </View>
    </View>
  );
}
