import type { CameraView } from 'expo-camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmLeaveSheet } from '@/components/confirmation/ConfirmLeaveSheet';
import { SubjectControl } from '@/components/SubjectControl';
import { cameraColors, Notice } from '@/design-system';
import type { ScreenProps } from '@/navigation/types';
import type { Subject } from '@/services/scans/subjects';

import { CaptureControls } from '../components/CaptureControls';
import { CaptureHeader } from '../components/CaptureHeader';
import { CaptureLayout } from '../components/CaptureLayout';
import { PageStrip } from '../components/PageStrip';
import { Viewfinder } from '../components/Viewfinder';
import { useCamera } from '../hooks/useCamera';
import { useDraftPages } from '../hooks/useDraftPages';
import { useSubmitScan } from '../hooks/useSubmitScan';
import { useLastSubjectStore } from '../lastSubjectStore';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { t } = useTranslation();
  const lastSubject = useLastSubjectStore((state) => state.subject);
  const subject = route.params?.subject ?? lastSubject;
  const cameraRef = useRef<CameraView>(null);
  const camera = useCamera();
  const draft = useDraftPages();
  const submitMutation = useSubmitScan(route.params?.retakenScanId);
  const pageCount = draft.pageUris.length;
  const isSubmitting = submitMutation.isPending || submitMutation.isSuccess;
  const canAddPage = draft.canAdd && !isSubmitting;
  const error = draft.error ?? (submitMutation.isError ? 'saveFailed' : null);

  function chooseSubject(newSubject: Subject): void {
    useLastSubjectStore.setState({ subject: newSubject });
    navigation.setParams({ subject: newSubject });
  }

  function takePhoto(): void {
    const cameraView = cameraRef.current;
    if (cameraView) {
      void draft.addFromCamera(() => cameraView.takePictureAsync());
    }
  }

  return (
    <CaptureLayout>
      <CaptureHeader camera={camera} />
      <Viewfinder camera={camera} cameraRef={cameraRef} pageCount={pageCount} />
      {error && <Notice tone="incorrect" icon={CircleAlert} message={t(`capture.error.${error}`)} />}
      <SubjectControl
        value={subject}
        onChange={chooseSubject}
        trackColor={cameraColors.control}
        unselectedTextColor={cameraColors.text}
      />
      <PageStrip pageUris={draft.pageUris} isAdding={draft.isAdding} onRemove={draft.removePage} />
      <CaptureControls
        hasCamera={camera.problem === null}
        canPickPhotos={canAddPage}
        canTakePhoto={canAddPage && camera.isReady}
        canSubmit={pageCount > 0 && !draft.isAdding && !isSubmitting}
        onPickPhotos={draft.addFromLibrary}
        onTakePhoto={takePhoto}
        onSubmit={() => submitMutation.mutate({ subject, pageUris: draft.pageUris })}
      />
      <ConfirmLeaveSheet
        hasUnsavedWork={pageCount > 0 && !submitMutation.isSuccess}
        title={t('capture.discard.title', { count: pageCount })}
        message={t('capture.discard.message')}
        confirmLabel={t('capture.discard.confirm')}
        cancelLabel={t('capture.discard.cancel')}
      />
    </CaptureLayout>
  );
}
