import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';

export const LEADING_SIZE = 44;

export type RowAction = Omit<ComponentProps<typeof TextButton>, 'accessibilityLabel'>;

interface WorkRowProps {
  leading: ReactElement;
  title: string;
  /** Tells this row's buttons from those of other rows for a screen reader. */
  findName: string;
  status: string;
  failureMessage: string | null;
  actions: RowAction[];
  /** Null while the work cannot be taken back. */
  removeAction: Pick<RowAction, 'label' | 'onPress'> | null;
  children?: ReactNode;
}

export function WorkRow(props: WorkRowProps): ReactElement {
  const { leading, title, findName, status, failureMessage, actions, removeAction, children } =
    props;
  const getButtonName = (label: string): string => `${label}: ${title}, ${findName}`;
  return (
    <View className="flex-row gap-3 px-3.5 py-2.5">
      {leading}
      <View className="flex-1 justify-center gap-1.5">
        <View className="min-h-11 justify-center">
          <Typography variant="label">{title}</Typography>
          {status ? (
            <Typography variant="caption" color="textSecondary">
              {status}
            </Typography>
          ) : null}
          {failureMessage ? (
            <Typography variant="captionStrong" color="danger">
              {failureMessage}
            </Typography>
          ) : null}
        </View>
        {children}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-x-5">
            {actions.map(action => (
              <TextButton
                key={action.label}
                accessibilityLabel={getButtonName(action.label)}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
      {removeAction && (
        <Pressable
          role="button"
          aria-label={getButtonName(removeAction.label)}
          onPress={removeAction.onPress}
          className="-my-0.5 -ml-3 -mr-3.5 h-12 w-12 items-center justify-center active:opacity-60"
        >
          <Icon icon={Trash} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}
