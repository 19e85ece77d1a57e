import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a separator between them. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-border' : 'border-border'}>
            {row}
          </View>
        ))}
    </Card>
  );
}
