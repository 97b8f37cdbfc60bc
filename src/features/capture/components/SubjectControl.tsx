import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/design-system';
import { cameraColors } from '@/design-system/tokens/camera';
import { subjectValues } from '@/services/api/schema';

import { useLastSubjectStore } from '../lastSubjectStore';

export function SubjectControl(): ReactElement {
  const { t } = useTranslation();
  const { subject } = useLastSubjectStore();
  return (
    <SegmentedControl
      label={t('capture.subject')}
      options={subjectValues.map((value) => ({ value, label: t(`common.subject.${value}`) }))}
      value={subject}
      onChange={(value) => useLastSubjectStore.setState({ subject: value })}
      trackColor={cameraColors.control}
      unselectedTextColor={cameraColors.text}
    />
  );
}
