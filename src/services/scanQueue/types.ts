import type { ApiErrorCode } from '../api/ApiError';
import type { Subject } from '../scans/subjects';

/**
 * - `queued`: waiting for a connection, its turn or its next retry.
 * - `uploading`: the request is in flight.
 * - `blocked`: the plan does not allow it yet.
 * - `failed`: the automatic retries are used up.
 * - `rejected`: the server will never accept these pages.
 */
type UploadStatus = 'queued' | 'uploading' | 'blocked' | 'failed' | 'rejected';

/** A scan that exists only on this phone. */
export interface UnsentScan {
  /** The server uses the same id, so a repeated upload creates no second scan. */
  id: string;
  childId: string;
  subject: Subject;
  pageCount: number;
  createdAt: string;
  status: UploadStatus;
  retryCount: number;
  /** The cause of the last unsuccessful upload. */
  errorCode: ApiErrorCode | null;
}

export type UploadState = Pick<UnsentScan, 'status' | 'retryCount' | 'errorCode'>;

export interface NewScan extends Pick<UnsentScan, 'id' | 'childId' | 'subject'> {
  pageUris: string[];
}
