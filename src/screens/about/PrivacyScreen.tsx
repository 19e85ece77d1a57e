import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { PRIVACY_SECTIONS } from './privacyText';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      {PRIVACY_SECTIONS.map(({ title, text }) => (
        <View key={title} className="gap-1 pt-1">
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary">
            {text}
          </Typography>
        </View>
      ))}
    </Screen>
  );
}
