import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/design-system';

import { ScanImage } from '../ScanImage';

const CORNER_RADIUS = 14;
// Width over height of a typical one-line question, used until the image has loaded.
const PLACEHOLDER_ASPECT_RATIO = 4.5;

interface QuestionCropProps {
  cropPath: string;
  maxHeight?: number;
}

/** The part of the photo that holds one question, as large as the width and `maxHeight` allow. */
export function QuestionCrop({ cropPath, maxHeight = 180 }: QuestionCropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { maxWidth: maxHeight * aspectRatio, borderColor: colors.border }]}>
      <ScanImage
        path={cropPath}
        label={t('results.photo.crop')}
        style={{ aspectRatio }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
