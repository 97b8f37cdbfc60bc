import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { ArchivedChildNotice } from '@/components/status/ArchivedChildNotice';
import { QueryFallback } from '@/components/status/QueryFallback';
import { Button, Screen } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import { useActiveChild } from '@/services/children/activeChild';
import { useOpenCapture } from '@/services/scanQueue/useOpenCapture';
import { useWorksheetQuery } from '@/services/worksheets/queries';

import { PrintCard } from '../components/PrintCard';
import { ResultCard } from '../components/ResultCard';
import { TopicSection } from '../components/TopicSection';

export function WorksheetScreen({ route }: ScreenProps<'Worksheet'>): ReactElement {
  const { t } = useTranslation();
  const child = useActiveChild();
  const query = useWorksheetQuery(child.id, route.params.worksheetId);
  const worksheet = query.data;
  const openCapture = useOpenCapture({ subject: worksheet?.subject });

  if (!worksheet) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={query} skeletonHeights={[150, 260, 200]} />
      </Screen>
    );
  }
  const isMarked = worksheet.status === 'marked';
  return (
    <Screen
      header={<ScreenHeader title={t(`practice.worksheet.title.${worksheet.subject}`)} />}
      footer={
        !child.archived && (
          <Button
            variant={isMarked ? 'secondary' : 'primary'}
            icon={Camera}
            label={t(isMarked ? 'practice.worksheet.snapAgain' : 'practice.worksheet.snap')}
            onPress={openCapture}
          />
        )
      }
    >
      {child.archived && <ArchivedChildNotice />}
      {worksheet.result && <ResultCard result={worksheet.result} pageCount={worksheet.pageCount} />}
      <PrintCard worksheet={worksheet} />
      {worksheet.topics.map((topic) => (
        <TopicSection key={topic.code} worksheet={worksheet} topic={topic} />
      ))}
    </Screen>
  );
}
