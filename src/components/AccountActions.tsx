import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions(): ReactElement {
  const navigation = useNavigation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow label="Sign out" icon={LogOut} onPress={() => setIsSignOutOpen(true)} />
        <ListRow
          label="Delete account"
          icon={Trash}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
