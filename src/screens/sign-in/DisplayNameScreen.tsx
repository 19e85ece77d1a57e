import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DISPLAY_NAME_FIELD, validateDisplayName } from '../../components/displayNameField';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useTextForm } from '../../hooks/useTextForm';
import { useAppDispatch } from '../../store/hooks';
import { saveDisplayName } from '../../store/thunks/profile';
import { signOut } from '../../store/thunks/session';

export function DisplayNameScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { fieldProps, submit, isPending } = useTextForm({
    validate: validateDisplayName,
    onSubmit: displayName => dispatch(saveDisplayName(displayName)),
  });

  return (
    <Screen footer={<Button label="Continue" onPress={submit} isLoading={isPending} />}>
      <View className="pt-8">
        <ScreenIntro
          illustration={<IconCircle icon={ChefHat} />}
          title="Welcome aboard"
          message="What should we call you? Your fleet sees this name on your finds and visits."
        />
      </View>
      <TextField
        {...DISPLAY_NAME_FIELD}
        {...fieldProps}
        hint="You can change it later in Settings."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <View className="items-center">
        <TextButton label="Use another account" onPress={() => dispatch(signOut())} />
      </View>
    </Screen>
  );
}
