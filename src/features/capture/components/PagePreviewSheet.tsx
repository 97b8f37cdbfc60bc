import { Image } from 'expo-image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Row, Sheet, Text, useTheme } from '@/design-system';

// Leaves room for the title and the buttons on the smallest phone.
const IMAGE_HEIGHT_FRACTION = 0.54;

interface PagePreviewSheetProps {
  uri: string;
  pageNumber: number;
  onRemove: () => void;
  onClose: () => void;
}

export function PagePreviewSheet({
  uri,
  pageNumber,
  onRemove,
  onClose,
}: PagePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { card, colors } = useTheme();
  const height = useWindowDimensions().height * IMAGE_HEIGHT_FRACTION;
  const title = t('capture.page.title', { pageNumber });
  return (
    <Sheet isVisible title={title} closeLabel={t('common.close')} onClose={onClose}>
      <Text isSecondary>{t('capture.page.hint')}</Text>
      <Image
        source={{ uri }}
        accessibilityLabel={title}
        cachePolicy="memory"
        contentFit="contain"
        style={{ height, borderRadius: card.rowRadius, backgroundColor: colors.track }}
      />
      <Row gap="xs" canWrap>
        <Button
          variant="secondary"
          icon={Trash}
          label={t('capture.page.remove')}
          onPress={onRemove}
          style={styles.button}
        />
        <Button label={t('capture.page.keep')} onPress={onClose} style={styles.button} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '46%', minHeight: 52 } });
