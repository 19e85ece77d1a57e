import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import type { RootStackParamList } from '../../navigation/routes';
import { MESSAGE_MAX_LENGTH, useReportForm } from './useReportForm';

const TOPICS = {
  content: {
    title: 'Report content',
    introduction:
      'Tell us about a find, photo or note that is offensive, misleading or should not be here. Its author is not told who reported it.',
    label: 'What is wrong, and where?',
  },
  ai_output: {
    title: 'Report a suggestion',
    introduction: 'Tell us about an AI suggestion that was unsafe, offensive or plainly wrong.',
    label: 'What did it say, and what is wrong?',
  },
  problem: {
    title: 'Report a problem',
    introduction: 'Tell us what you were doing, what you expected and what happened instead.',
    label: 'What went wrong?',
  },
};

export function ReportScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Report'>): ReactElement {
  const { title, introduction, label } = TOPICS[route.params.topic];
  const form = useReportForm(route.params);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Send report" onPress={form.submit} isLoading={form.isPending} />}
    >
      <OfflineBanner message="Sending a report needs a connection." />
      <Typography color="textSecondary">{introduction}</Typography>
      <TextField
        {...form.fieldProps}
        label={label}
        hint="Sent with your name and email, so we can reply."
        lengthLimit={MESSAGE_MAX_LENGTH}
        multiline
        autoCapitalize="sentences"
        style={styles.message}
      />
      <ConfirmSheet
        isOpen={form.isConfirmingDiscard}
        onClose={form.keepReport}
        title="Discard this report?"
        message="It hasn't been sent."
        actions={[{ label: 'Discard', variant: 'danger', onPress: form.discardReport }]}
        cancelLabel="Keep writing"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 160 } });
