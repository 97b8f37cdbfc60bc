import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/design-system';

/** Names what is unavailable until the connection returns. */
export function OfflineNotice({ message }: { message: string }): ReactElement {
  return <Notice tone="neutral" icon={CloudOff} message={message} />;
}
