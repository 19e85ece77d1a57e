import { useAdapters } from '../../adapters/DeviceAdapters';
import type { SocialProvider } from '../../adapters/system';
import { accountApi } from '../../store/api/accountApi';
import { useAppSelector } from '../../store/hooks';
import { selectHasNetwork } from '../../store/slices/connection';

const RETRY_INTERVAL_MS = 10_000;

interface SocialProviders {
  /** While loading, these are the providers of this build, which the server has yet to confirm. */
  providers: SocialProvider[];
  isLoading: boolean;
}

/** Returns the providers that both this build and the server are configured for. */
export function useSocialProviders(): SocialProviders {
  const deviceProviders = useAdapters().socialSignIn.providers;
  const hasNetwork = useAppSelector(selectHasNetwork);
  const { listProviders } = accountApi.endpoints;
  const { data: serverProviders, error } = listProviders.useQueryState(undefined);
  listProviders.useQuerySubscription(undefined, {
    skip: !hasNetwork,
    pollingInterval: serverProviders ? 0 : RETRY_INTERVAL_MS,
  });

  const isLoading = hasNetwork && !serverProviders && !error;
  return {
    providers: deviceProviders.filter(provider => isLoading || serverProviders?.includes(provider)),
    isLoading,
  };
}
