import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { recordExplored } from '../../store/thunks/writes';
import { DeletedFind } from './DeletedFind';
import { FindDetail } from './FindDetail';

export function FindDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'FindDetail'>): ReactElement {
  const { findId } = route.params;
  const dispatch = useAppDispatch();
  const find = useAppSelector(state => selectFind(state, findId));

  useEffect(() => dispatch(recordExplored(findId)), [dispatch, findId]);

  return find ? <FindDetail key={findId} find={find} /> : <DeletedFind />;
}
