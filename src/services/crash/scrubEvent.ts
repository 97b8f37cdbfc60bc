// Rebuilds an event from an allowlist, so a field that a later SDK adds is dropped too.
import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

import { ApiError } from '../api/ApiError';
import { errorCodeValues, failureReasonValues } from '../api/schema';

export const SCAN_CATEGORY = 'scan';

const KNOWN_CODES: readonly string[] = [...errorCodeValues, ...failureReasonValues, 'network', 'unreadable'];

function scrubCode(code = ''): string {
  return KNOWN_CODES.includes(code) ? code : 'unknown';
}

export function scrubBreadcrumb({ category, message, timestamp }: Breadcrumb): Breadcrumb | null {
  return category === SCAN_CATEGORY ? { category, message: scrubCode(message), timestamp } : null;
}

function scrubFrame(frame: StackFrame): StackFrame {
  const { filename, lineno, colno, in_app } = frame;
  return { filename, function: frame.function, lineno, colno, in_app };
}

/** The stack parser can mistake a line of a multi-line message for a frame. */
function hasSourcePosition({ lineno, colno }: StackFrame): boolean {
  return lineno !== undefined && colno !== undefined;
}

/** Omits the message, which may quote any input. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(hasSourcePosition).map(scrubFrame) },
  };
}

export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent | null {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  if (!event.exception?.values) {
    return null;
  }
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: error instanceof ApiError ? { code: scrubCode(error.code), status: error.status } : undefined,
    exception: { values: event.exception.values.map(scrubException) },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}
