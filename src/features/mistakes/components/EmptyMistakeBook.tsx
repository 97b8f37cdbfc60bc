import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, StateView } from '@/design-system';
import { useActiveChild } from '@/services/children/activeChild';
import { useOpenCapture } from '@/services/scanQueue/useOpenCapture';

import type { MistakeSummary } from '../types';

export function EmptyMistakeBook({ summary: { correctedCount } }: { summary: MistakeSummary }): ReactElement {
  const { t } = useTranslation();
  const { archived } = useActiveChild();
  const openCapture = useOpenCapture();
  const hasCorrections = correctedCount > 0;
  return (
    <StateView
      expression={hasCorrections ? 'cheer' : 'smile'}
      title={t(hasCorrections ? 'mistakes.allFixed' : 'mistakes.empty.title')}
      hint={
        hasCorrections ? t('mistakes.correctedCount', { count: correctedCount }) : t('mistakes.empty.hint')
      }
    >
      {!archived && <Button icon={Camera} label={t('home.snap')} onPress={openCapture} />}
    </StateView>
  );
}
