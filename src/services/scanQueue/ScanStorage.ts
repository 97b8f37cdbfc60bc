import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UnsentScan } from './types';
import type { FileStore } from '../files/types';

const FORMAT_VERSION = 1;

/** One account's unsent scans on disk. docs/upload-queue.md describes the format. */
export class ScanStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly accountId: string,
    private readonly files: FileStore,
  ) {
    this.keyPrefix = `leklek.${accountId}.scanQueue.v${FORMAT_VERSION}.`;
  }

  async loadScans(): Promise<UnsentScan[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const records = await AsyncStorage.multiGet(keys);
    return records.flatMap(([, record]) => (record ? [JSON.parse(record) as UnsentScan] : []));
  }

  /** Writes the pages before the record, so that a record never refers to a missing page. */
  async addScan(scan: UnsentScan, pageUris: string[]): Promise<void> {
    try {
      for (const [pageIndex, pageUri] of pageUris.entries()) {
        await this.files.copyFile(pageUri, this.getPagePath(scan.id, pageIndex));
      }
      await this.saveScan(scan);
    } catch (error) {
      await this.files.deleteDirectory(this.getDirectoryPath(scan.id));
      throw error;
    }
  }

  saveScan(scan: UnsentScan): Promise<void> {
    return AsyncStorage.setItem(this.keyPrefix + scan.id, JSON.stringify(scan));
  }

  async deleteScan(scanId: string): Promise<void> {
    await AsyncStorage.removeItem(this.keyPrefix + scanId);
    await this.files.deleteDirectory(this.getDirectoryPath(scanId));
  }

  readPages({ id, pageCount }: UnsentScan): Promise<Blob[]> {
    const paths = Array.from({ length: pageCount }, (_, pageIndex) => this.getPagePath(id, pageIndex));
    return Promise.all(paths.map((path) => this.files.readBlob(path)));
  }

  getPageUri(scanId: string, pageIndex: number): Promise<string> {
    return this.files.getUri(this.getPagePath(scanId, pageIndex));
  }

  private getDirectoryPath(scanId: string): string {
    return `${this.accountId}/scans/${scanId}`;
  }

  private getPagePath(scanId: string, pageIndex: number): string {
    return `${this.getDirectoryPath(scanId)}/${pageIndex}.jpg`;
  }
}
