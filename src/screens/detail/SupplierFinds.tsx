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
  const openFind = (findId: string): void => {
    // The second tap of a double tap would push the same find again.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('FindDetail', { findId }));
    }
  };
  return (
    <View className="pt-2">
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
            onPress={openFind}
          />
        )}
      />
    </View>
  );
}
