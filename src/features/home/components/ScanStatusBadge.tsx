import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design-system';

const BADGES = {
  queued: { icon: CloudOff, tone: 'attention' },
  uploading: { icon: CloudUpload, tone: 'accent' },
  processing: { icon: ScanLine, tone: 'accent' },
  blocked: { icon: CirclePause, tone: 'attention' },
  rejected: { icon: ImageOff, tone: 'incorrect' },
  failed: { icon: CircleAlert, tone: 'incorrect' },
} as const;

export function ScanStatusBadge({ status }: { status: keyof typeof BADGES }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`home.status.${status}`)} {...BADGES[status]} />;
}
