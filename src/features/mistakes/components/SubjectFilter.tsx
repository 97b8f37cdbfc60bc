import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { Chip } from '@/design-system';
import { type Subject, SUBJECTS } from '@/services/scans/subjects';

import { countSubjectMistakes } from '../groups';
import type { MistakeSummary } from '../types';

interface SubjectFilterProps {
  summary: MistakeSummary;
  /** Null selects every subject. */
  value: Subject | null;
  onChange: (subject: Subject | null) => void;
}

/** Offers the subjects that have mistakes, if there are several. */
export function SubjectFilter({ summary, value, onChange }: SubjectFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const subjects = SUBJECTS.filter((subject) => countSubjectMistakes(summary, subject) > 0);
  if (subjects.length < 2) {
    return null;
  }
  return (
    <ChipGroup label={t('common.subjectLabel')}>
      {[null, ...subjects].map((subject) => (
        <Chip
          key={subject}
          label={t(subject ? `common.subject.${subject}` : 'mistakes.allSubjects')}
          isSelected={subject === value}
          onPress={() => onChange(subject)}
        />
      ))}
    </ChipGroup>
  );
}
