import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { FindRow } from '../../components/FindRow';
import { Typography } from '../../components/Typography';
import type { Find } from '../../services/apiTypes';
import { useAppSelector } from '../../store/hooks';
import { selectFinds } from '../../store/selectors/finds';
import { formatDay } from '../../utils/dates';
import { ExpandableList } from './ExpandableList';
import { listSameSupplierFinds } from './sameSupplier';

export function SupplierFinds({ find }: { find: Find }): ReactElement | null {
  const navigation = useNavigation();
  const finds = useAppSelector(selectFinds);
  const supplierFinds = useMemo(() => listSameSupplierFinds(find, finds), [find, finds]);
  if (supplierFinds.length === 0) {
    return null;
  }
  return (
    <View>
      <Typography role="heading" variant="title">
        Also from {find.supplierName}
      </Typography>
      <ExpandableList
        items={supplierFinds}
        noun="find"
        renderItem={other => (
          <FindRow
            key={other.id}
            find={other}
            detail={formatDay(other.createdAt)}
            onPress={findId => navigation.dispatch(StackActions.push('FindDetail', { findId }))}
          />
        )}
      />
    </View>
  );
}
