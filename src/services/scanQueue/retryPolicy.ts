import type { UploadState } from './types';
import type { ApiErrorCode } from '../api/ApiError';

const MAX_RETRY_COUNT = 3;
// Doubling from here, three retries span 14 s, which outlasts a server restart or a network handover.
const FIRST_RETRY_DELAY_MS = 2000;

const BLOCKING_CODES: ApiErrorCode[] = ['quota_exceeded', 'child_archived'];
const REJECTING_CODES: ApiErrorCode[] = ['image_too_large', 'invalid_image', 'too_many_pages'];

export const INITIAL_UPLOAD_STATE: UploadState = { status: 'queued', retryCount: 0, errorCode: null };

/** Returns the state of a scan whose upload failed with `errorCode` after `retryCount` retries. */
export function getStateAfterFailure(errorCode: ApiErrorCode, retryCount: number): UploadState {
  if (BLOCKING_CODES.includes(errorCode)) {
    return { status: 'blocked', retryCount, errorCode };
  }
  if (REJECTING_CODES.includes(errorCode)) {
    return { status: 'rejected', retryCount, errorCode };
  }
  if (retryCount >= MAX_RETRY_COUNT) {
    return { status: 'failed', retryCount, errorCode };
  }
  return { status: 'queued', retryCount: retryCount + 1, errorCode };
}

/** `retryNumber` is 1 for the first retry. */
export function getRetryDelayMs(retryNumber: number): number {
  return FIRST_RETRY_DELAY_MS * 2 ** (retryNumber - 1);
}
