import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirmation/ConfirmSheet';
import { IconButton, tones } from '@/design-system';
import type { UnsentScan } from '@/services/scanQueue/types';
import { useScanQueue } from '@/services/scanQueue/useScanQueue';

export function DiscardScanButton({ scan }: { scan: UnsentScan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useScanQueue();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardScan(): void {
    navigation.goBack();
    void queue.removeScan(scan.id);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color={tones.incorrect.text}
        label={t('capture.discardScan')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('capture.discard.title', { count: scan.pageCount })}
        message={t('capture.discard.message')}
        confirmLabel={t('capture.discard.confirm')}
        cancelLabel={t('capture.discard.cancel')}
        onConfirm={discardScan}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
