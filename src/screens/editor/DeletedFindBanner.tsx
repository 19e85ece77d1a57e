import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

export function DeletedFindBanner(): ReactElement {
  return (
    <Banner
      icon={Trash}
      tone="warning"
      title="This find has been deleted"
      message="Your text is still here, and you can keep it as a new find. Its photos and videos were deleted with it."
    />
  );
}
