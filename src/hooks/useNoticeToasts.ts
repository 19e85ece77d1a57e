import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useToast } from '../components/Toast';
import { useAppSelector } from '../store/hooks';
import { selectLatestNotice } from '../store/slices/notice';

/** Shows each message from background sync as a toast. */
export function useNoticeToasts(): void {
  const notice = useAppSelector(selectLatestNotice);
  const showToast = useToast();

  useEffect(() => {
    if (notice) {
      showToast({ message: notice.message, icon: CircleAlert });
    }
  }, [notice, showToast]);
}
