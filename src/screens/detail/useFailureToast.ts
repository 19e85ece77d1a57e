import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useToast } from '../../components/Toast';

/** Returns a function that shows `message` if `action` rejects. */
export function useFailureToast(): (action: Promise<unknown>, message: string) => void {
  const showToast = useToast();
  return (action, message) => {
    action.catch(() => showToast({ message, icon: CircleAlert }));
  };
}
