import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, type SegmentedControlProps } from '@/design-system';
import { type Subject, SUBJECTS } from '@/services/scans/subjects';

interface SubjectControlProps extends Omit<SegmentedControlProps<Subject>, 'label' | 'options'> {
  subjects?: readonly Subject[];
}

export function SubjectControl({ subjects = SUBJECTS, ...controlProps }: SubjectControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.subjectLabel')}
      options={subjects.map((value) => ({ value, label: t(`common.subject.${value}`) }))}
      {...controlProps}
    />
  );
}
