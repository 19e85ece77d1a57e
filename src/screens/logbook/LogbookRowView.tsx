import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DraftRow } from '../../components/DraftRow';
import { FindRow } from '../../components/FindRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { formatDay } from '../../utils/dates';
import type { LogbookRow } from './logbookRows';
import { MatchingPassages } from './MatchingPassages';
import { VisitCard } from './VisitCard';

interface LogbookRowViewProps {
  row: LogbookRow;
  searchWords: string[];
}

export const LogbookRowView = memo(function LogbookRowView({
  row,
  searchWords,
}: LogbookRowViewProps): ReactElement {
  const navigation = useNavigation();
  const { openDraft } = useOpenEditor();

  if ('heading' in row) {
    return (
      <View className="pt-3">
        <SectionLabel>{row.heading}</SectionLabel>
      </View>
    );
  }
  if ('fields' in row) {
    return (
      <View className="border-b border-border">
        <DraftRow draft={row} onPress={() => openDraft(row.id)} />
      </View>
    );
  }

  const rowProps = {
    find: row.find,
    searchWords,
    onPress: (findId: string) => navigation.navigate('FindDetail', { findId }),
    children: searchWords.length > 0 && <MatchingPassages entry={row} words={searchWords} />,
  };
  return row.visit ? (
    <VisitCard visit={row.visit} {...rowProps} />
  ) : (
    <View className="border-b border-border">
      <FindRow detail={formatDay(row.date)} {...rowProps} />
    </View>
  );
});
