import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow } from '@/design-system';

export function HomeworkLinks({
  childId,
  reviewCount,
}: {
  childId: string;
  reviewCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={ClipboardCheck}
        label={t('review.title')}
        trailing={reviewCount > 0 && <Badge tone="attention" label={String(reviewCount)} />}
        onPress={() => navigation.navigate('Review', { childId })}
      />
      <ListRow
        icon={Images}
        label={t('review.scans.title')}
        onPress={() => navigation.navigate('ManageScans', { childId })}
      />
    </ListGroup>
  );
}
