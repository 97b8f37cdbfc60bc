import type { ScanSummary } from '@/services/history/queries';
import type { UnsentScan } from '@/services/scanQueue/types';

/** The stages that end without the user's help. */
export type ProgressStage = 'queued' | 'sending' | 'marking';

export type ProblemStage =
  | 'quotaUsedUp'
  | 'childArchived'
  | 'uploadFailed'
  | 'tooLarge'
  | 'invalidPhoto'
  | 'unreadable'
  | 'markingFailed';

export type Stage = ProgressStage | ProblemStage;

export function isProgressStage(stage: Stage): stage is ProgressStage {
  return stage === 'queued' || stage === 'sending' || stage === 'marking';
}

export function getUploadStage({ status, errorCode }: UnsentScan, isOnline: boolean): Stage {
  switch (status) {
    case 'queued':
    case 'uploading':
      return isOnline ? 'sending' : 'queued';
    case 'blocked':
      return errorCode === 'child_archived' ? 'childArchived' : 'quotaUsedUp';
    case 'rejected':
      return errorCode === 'image_too_large' ? 'tooLarge' : 'invalidPhoto';
    case 'failed':
      return 'uploadFailed';
  }
}

export function getMarkingStage({ status }: ScanSummary): Stage {
  switch (status) {
    case 'processing':
    case 'marked':
      return 'marking';
    case 'unreadable':
      return 'unreadable';
    case 'failed':
      return 'markingFailed';
  }
}
