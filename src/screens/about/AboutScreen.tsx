import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useAppConfig } from '../../adapters/DeviceAdapters';
import { AppMark } from '../../components/AppMark';
import { Chevron } from '../../components/Chevron';
import { type Fact, FactList } from '../../components/FactList';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { Section } from '../../components/Section';

const CREDITS: Fact[] = [
  {
    icon: Globe,
    title: 'Place names',
    text: 'Adapted from GeoNames (geonames.org), under the Creative Commons CC BY 4.0 licence.',
  },
  { icon: MapIcon, title: 'Maps', text: 'Google Maps. Map data © Google.' },
  {
    icon: Type,
    title: 'Typefaces',
    text: 'Fraunces and Plus Jakarta Sans, under the SIL Open Font License 1.1.',
  },
  { icon: Shapes, title: 'Icons', text: 'Lucide, under the ISC License.' },
];

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useAppConfig();

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScreenIntro
        illustration={<AppMark size={72} />}
        title="Quayside"
        message={`Version ${appVersion}`}
      />
      <ListGroup>
        <ListRow
          label="Privacy"
          icon={ShieldCheck}
          accessory={<Chevron />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          label="Report a problem"
          icon={LifeBuoy}
          accessory={<Chevron />}
          onPress={() => navigation.navigate('Report', { topic: 'problem' })}
        />
        <ListRow
          label="Report content"
          icon={Flag}
          accessory={<Chevron />}
          onPress={() => navigation.navigate('Report', { topic: 'content' })}
        />
      </ListGroup>
      <Section label="Credits">
        <FactList facts={CREDITS} tone="neutral" />
      </Section>
    </Screen>
  );
}
