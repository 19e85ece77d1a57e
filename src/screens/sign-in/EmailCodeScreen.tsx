import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import type { RootStackParamList } from '../../navigation/routes';
import { CodeField } from './CodeField';
import { CODE_LENGTH } from './signInInput';
import { useEmailCode } from './useEmailCode';

export function EmailCodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'EmailCode'>): ReactElement {
  const { email } = route.params;
  const form = useEmailCode(email);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Sign in"
          onPress={form.submit}
          isDisabled={form.code.length < CODE_LENGTH}
          isLoading={form.isVerifying}
        />
      }
    >
      <View className="gap-2">
        <Typography role="heading" variant="display">
          Check your email
        </Typography>
        <View className="items-start">
          <Typography color="textSecondary">We sent a code to</Typography>
          <Typography variant="button" className="max-w-full">
            {email}
          </Typography>
          <TextButton label="Change address" onPress={navigation.goBack} />
        </View>
      </View>
      <CodeField code={form.code} onChangeText={form.changeCode} error={form.errorMessage} />
      {form.resendDelaySeconds > 0 ? (
        <Typography variant="label" color="textSecondary" className="py-4 text-center">
          Resend code in {form.resendDelaySeconds} s
        </Typography>
      ) : (
        <Button
          label="Resend code"
          variant="outline"
          onPress={form.resend}
          isLoading={form.isResending}
        />
      )}
    </Screen>
  );
}
