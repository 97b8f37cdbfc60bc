import type { TFunction } from 'i18next';

import type { ScanSummary } from '@/services/history/queries';
import { formatRelativeDate } from '@/services/i18n/dates';
import type { UnsentScan } from '@/services/scanQueue/types';

function describeMarks(t: TFunction, { verdictCounts, openMistakeCount }: ScanSummary): string {
  const { correct, partial, incorrect, unanswered, unsure, notMarked } = verdictCounts;
  if (unsure > 0) {
    return t('home.outcome.toConfirm', { count: unsure });
  }
  if (openMistakeCount > 0) {
    return t('home.outcome.toFix', { count: openMistakeCount });
  }
  if (notMarked > 0) {
    return t('home.outcome.notMarked', { count: notMarked });
  }
  if (partial + incorrect + unanswered > 0) {
    return t('home.outcome.allFixed');
  }
  return t(correct > 0 ? 'home.outcome.allCorrect' : 'home.outcome.noQuestions');
}

export function describeSentScan(t: TFunction, scan: ScanSummary): string {
  const date = formatRelativeDate(t, scan.createdAt);
  if (scan.status === 'unreadable') {
    return `${date} · ${t('home.status.unreadable')}`;
  }
  if (scan.status !== 'marked') {
    return date;
  }
  // Non-breaking spaces make a narrow row wrap after the date.
  return `${date} · ${describeMarks(t, scan).replaceAll(' ', '\u00A0')}`;
}

export function describeUnsentScan(t: TFunction, { status }: UnsentScan, isOnline: boolean): string {
  return t(status === 'queued' && !isOnline ? 'home.unsent.offline' : 'home.unsent.saved');
}
