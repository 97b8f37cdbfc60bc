import { createStore } from 'zustand/vanilla';

import { getRetryDelayMs, getStateAfterFailure, INITIAL_UPLOAD_STATE } from './retryPolicy';
import type { ScanStorage } from './ScanStorage';
import type { NewScan, UnsentScan, UploadState } from './types';
import { getErrorCode } from '../api/ApiError';
import type { CrashReporter } from '../crash/types';

interface ScanQueueDependencies {
  storage: ScanStorage;
  /** Resolves once the server has stored the scan. */
  uploadScan: (scan: UnsentScan, pages: Blob[]) => Promise<void>;
  isOnline: () => boolean;
  crashReporter: CrashReporter;
}

/** Uploads one account's scans, oldest first and one at a time. docs/upload-queue.md has the rules. */
export class ScanQueue {
  readonly store = createStore<{ scans: UnsentScan[] }>(() => ({ scans: [] }));
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isRunning = false;

  constructor(private readonly dependencies: ScanQueueDependencies) {}

  get scans(): UnsentScan[] {
    return this.store.getState().scans;
  }

  /** Restores the stored scans and starts sending. */
  async start(): Promise<void> {
    this.isRunning = true;
    const storedScans = await this.dependencies.storage.loadScans();
    // An upload that was in flight ended with the previous process.
    this.addScans(
      storedScans.map((scan) => (scan.status === 'uploading' ? { ...scan, ...INITIAL_UPLOAD_STATE } : scan)),
    );
    this.resume();
  }

  /** Starts no further upload and writes no further record. */
  stop(): void {
    this.isRunning = false;
    this.scans.forEach(({ id }) => this.cancelRetryTimer(id));
  }

  /** Resolves once the pages are on disk, without waiting for the upload. */
  async enqueue({ pageUris, ...fields }: NewScan): Promise<void> {
    const createdAt = new Date().toISOString();
    const scan = { ...fields, pageCount: pageUris.length, createdAt, ...INITIAL_UPLOAD_STATE };
    await this.dependencies.storage.addScan(scan, pageUris);
    this.addScans([scan]);
    this.sendNextScan();
  }

  /** Retries every scan that a better connection could help. */
  resume(): void {
    this.scans
      .filter(({ status }) => status === 'queued' || status === 'failed')
      .forEach(({ id }) => this.retryScan(id));
  }

  /** Queues the scan at once, with a new set of automatic retries. */
  retryScan(scanId: string): void {
    if (this.findScan(scanId)?.status !== 'uploading') {
      this.cancelRetryTimer(scanId);
      this.updateScan(scanId, INITIAL_UPLOAD_STATE);
      this.sendNextScan();
    }
  }

  /** Removes the scan and deletes its pages. */
  async removeScan(scanId: string): Promise<void> {
    this.cancelRetryTimer(scanId);
    this.store.setState({ scans: this.scans.filter(({ id }) => id !== scanId) });
    await this.dependencies.storage.deleteScan(scanId).catch(this.dependencies.crashReporter.reportError);
  }

  getPageUri(scanId: string, pageIndex: number): Promise<string> {
    return this.dependencies.storage.getPageUri(scanId, pageIndex);
  }

  private sendNextScan(): void {
    const isUploading = this.scans.some(({ status }) => status === 'uploading');
    const nextScan = this.scans.find(({ id, status }) => status === 'queued' && !this.retryTimers.has(id));
    if (nextScan && !isUploading && this.isRunning && this.dependencies.isOnline()) {
      void this.sendScan(nextScan);
    }
  }

  private async sendScan(scan: UnsentScan): Promise<void> {
    const { storage, uploadScan } = this.dependencies;
    this.updateScan(scan.id, { status: 'uploading' });
    try {
      await uploadScan(scan, await storage.readPages(scan));
      await this.removeScan(scan.id);
    } catch (error) {
      this.handleFailure(scan, error);
    }
    this.sendNextScan();
  }

  private handleFailure(scan: UnsentScan, error: unknown): void {
    if (!this.isRunning || !this.dependencies.isOnline()) {
      this.updateScan(scan.id, INITIAL_UPLOAD_STATE);
      return;
    }
    const errorCode = getErrorCode(error);
    const state = getStateAfterFailure(errorCode, scan.retryCount);
    this.dependencies.crashReporter.recordScanFailure(errorCode);
    this.updateScan(scan.id, state);
    if (state.status === 'queued') {
      this.scheduleRetry(scan.id, getRetryDelayMs(state.retryCount));
    }
  }

  private scheduleRetry(scanId: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.retryTimers.delete(scanId);
      this.sendNextScan();
    }, delayMs);
    this.retryTimers.set(scanId, timer);
  }

  private cancelRetryTimer(scanId: string): void {
    clearTimeout(this.retryTimers.get(scanId));
    this.retryTimers.delete(scanId);
  }

  private findScan(scanId: string): UnsentScan | undefined {
    return this.scans.find(({ id }) => id === scanId);
  }

  private addScans(newScans: UnsentScan[]): void {
    const scans = [...this.scans, ...newScans.filter(({ id }) => !this.findScan(id))];
    scans.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    this.store.setState({ scans });
  }

  private updateScan(scanId: string, changes: Partial<UploadState>): void {
    const scans = this.scans.map((scan) => (scan.id === scanId ? { ...scan, ...changes } : scan));
    this.store.setState({ scans });
    const updatedScan = this.findScan(scanId);
    // A late response must not write back a record that sign-out has erased.
    if (updatedScan && this.isRunning) {
      this.dependencies.storage.saveScan(updatedScan).catch(this.dependencies.crashReporter.reportError);
    }
  }
}
