import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountActions } from '../../components/AccountActions';
import { Chevron } from '../../components/Chevron';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MediaHoldRow } from '../../components/MediaHoldRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/session';
import { AiConsentRow } from './AiConsentRow';
import { FleetCard } from './FleetCard';
import { ProfileCard } from './ProfileCard';
import { ThemeControl } from './ThemeControl';
import { UploadsRow } from './UploadsRow';

export function SettingsScreen(): ReactElement | null {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (!user) {
    return null;
  }

  return (
    <Screen>
      <View className="gap-3 pt-2">
        <Typography role="heading" variant="display">
          Settings
        </Typography>
        <ProfileCard user={user} />
      </View>
      <Section label="Fleet">
        <FleetCard userId={user.id} />
      </Section>
      <Section label="Theme">
        <ThemeControl />
      </Section>
      <Section label="At sea">
        <ListGroup>
          <MediaHoldRow />
          <UploadsRow />
        </ListGroup>
      </Section>
      <Section label="Privacy and help">
        <ListGroup>
          <AiConsentRow />
          <ListRow
            label="About"
            description="Privacy, credits and reporting a problem"
            icon={Info}
            accessory={<Chevron />}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
      <Section label="Account">
        <AccountActions />
      </Section>
    </Screen>
  );
}
