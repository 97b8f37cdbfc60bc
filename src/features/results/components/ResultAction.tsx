import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import { useOpenCapture } from '@/services/scanQueue/useOpenCapture';
import { isUnsure } from '@/services/scans/questions';
import type { Scan } from '@/services/scans/types';

import { getOutcome } from '../outcome';

/** The next thing to do: confirm readings, then fix mistakes, then photograph more. */
export function ResultAction({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Replacing keeps earlier results off the stack, so that Back leaves after one press.
  const openCapture = useOpenCapture({ shouldReplaceScreen: true });
  const unsureQuestion = scan.questions.find(isUnsure);

  if (unsureQuestion) {
    return (
      <Button
        icon={Eye}
        label={t('results.actions.confirmReadings', { count: scan.verdictCounts.unsure })}
        onPress={() => navigation.navigate('Question', { scanId: scan.id, questionId: unsureQuestion.id })}
      />
    );
  }
  if (getOutcome(scan) === 'nothingAnswered') {
    return <Button icon={Camera} label={t('results.actions.snapAgain')} onPress={openCapture} />;
  }
  if (scan.openMistakeCount > 0) {
    return (
      <Button
        icon={PencilLine}
        label={t('results.actions.fixMistakes')}
        onPress={() => navigation.navigate('FixMistakes', { scanId: scan.id })}
      />
    );
  }
  return <Button icon={Camera} label={t('results.actions.snapNext')} onPress={openCapture} />;
}
