import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useTextForm } from '../../hooks/useTextForm';
import { accountApi } from '../../store/api/accountApi';
import { INVALID_EMAIL_MESSAGE, validateEmail } from './signInInput';

export function EmailForm(): ReactElement {
  const navigation = useNavigation();
  const [sendCode] = accountApi.useSendEmailCodeMutation();
  const { fieldProps, submit, isPending } = useTextForm({
    validate: validateEmail,
    messageOverrides: { validation_failed: INVALID_EMAIL_MESSAGE },
    onSubmit: async text => {
      const email = text.toLowerCase();
      await sendCode({ email }).unwrap();
      navigation.navigate('EmailCode', { email });
    },
  });

  return (
    <View className="gap-3">
      <TextField
        {...fieldProps}
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label="Email me a code" onPress={submit} isLoading={isPending} />
    </View>
  );
}
