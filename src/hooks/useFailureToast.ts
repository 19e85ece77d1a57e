import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useToast } from '../components/Toast';
import { getFailureMessage } from '../services/failureMessages';

/** Returns a function that shows `message`, or else the API's reason, if `action` rejects. */
export function useFailureToast(): (action: Promise<unknown>, message?: string) => void {
  const showToast = useToast();
  return (action, message) => {
    action.catch((error: unknown) =>
      showToast({ message: message ?? getFailureMessage(error), icon: CircleAlert }),
    );
  };
}
