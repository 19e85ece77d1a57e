import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../components/AppMark';
import { OfflineBanner } from '../../components/OfflineBanner';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { Collage } from './Collage';
import { EmailForm } from './EmailForm';
import { SessionEndBanner } from './SessionEndBanner';
import { SocialSignIn } from './SocialSignIn';

/** Keeps the email field's error and its button above the keyboard. */
const KEYBOARD_CLEARANCE = 116;

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <View className="grow justify-end" style={{ paddingTop: insets.top }}>
        <Collage />
        <View className="-mb-4 px-5 pt-10">
          <AppMark size={60} />
        </View>
      </View>
      <View className="gap-3 px-5 pb-2 pt-6">
        <View className="pb-2">
          <Typography role="heading" variant="wordmark" numberOfLines={1} adjustsFontSizeToFit>
            Quayside
          </Typography>
          <Typography color="textSecondary">
            The best of every market, logged by the chefs in your fleet.
          </Typography>
        </View>
        <SessionEndBanner />
        <OfflineBanner message="Signing in needs a connection." />
        <EmailForm />
        <SocialSignIn />
        <View className="items-center">
          <TextButton
            label="Privacy"
            color="textSecondary"
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
