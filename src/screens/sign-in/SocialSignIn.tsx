import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/DeviceAdapters';
import type { SocialProvider } from '../../adapters/system';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { accountApi } from '../../store/api/accountApi';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/thunks/session';
import { SocialButton } from './SocialButton';
import { useSocialProviders } from './useSocialProviders';

export function SocialSignIn(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { socialSignIn } = useAdapters();
  const { providers, isLoading } = useSocialProviders();
  const [createSession] = accountApi.useCreateSocialSessionMutation();
  const [chosenProvider, setChosenProvider] = useState<SocialProvider>();

  const { run, isPending, errorMessage } = useAsyncAction(
    async (provider: SocialProvider) => {
      setChosenProvider(provider);
      const credential = await socialSignIn.requestCredential(provider);
      if (credential) {
        await dispatch(signIn(await createSession(credential).unwrap()));
      }
    },
    { unexpected: "That sign-in didn't finish. Try again, or use your email." },
  );

  if (providers.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Typography variant="caption" color="textSecondary">
          or
        </Typography>
        <View className="h-px flex-1 bg-border" />
      </View>
      <ErrorBanner message={errorMessage} />
      {providers.map(provider =>
        isLoading ? (
          <Skeleton key={provider} label="Loading other ways to sign in">
            <SkeletonBlock className="h-[54px] rounded-pill" />
          </Skeleton>
        ) : (
          <SocialButton
            key={provider}
            provider={provider}
            isLoading={isPending && provider === chosenProvider}
            onPress={() => run(provider)}
          />
        ),
      )}
    </View>
  );
}
