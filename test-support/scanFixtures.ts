export const AMY = { id: 'child-1', name: 'Amy', grade: 'P3', avatarColor: 'blue', archived: false };

const NO_VERDICTS = { correct: 0, partial: 0, incorrect: 0, unanswered: 0, unsure: 0, notMarked: 0 };

export function createScanPlan(remaining, overrides = {}) {
  return {
    tier: 'free',
    scans: { used: 10 - remaining, limit: 10, remaining },
    resetsAt: '2099-01-31T16:00:00Z',
    ...overrides,
  };
}

/** Returns a history entry whose score follows from `verdictCounts`, at one mark a question. */
export function createScanSummary({ verdictCounts, ...overrides } = {}) {
  const counts = { ...NO_VERDICTS, ...verdictCounts };
  return {
    id: 'scan-1',
    childId: AMY.id,
    subject: 'maths',
    status: 'marked',
    createdAt: new Date().toISOString(),
    pages: [{ imagePath: '/page.jpg' }],
    verdictCounts: counts,
    scoreEarned: counts.correct,
    scoreAvailable: counts.correct + counts.incorrect,
    openMistakeCount: counts.incorrect,
    ...overrides,
  };
}

/** Returns a FileStore whose files hold their source URI. `contents` maps each path to that text. */
export function createMemoryFileStore() {
  const contents = new Map();
  return {
    contents,
    copyFile: async (sourceUri, path) => void contents.set(path, sourceUri),
    readBlob: async (path) => new Blob([contents.get(path)]),
    getUri: async (path) => `file:///${path}`,
    deleteDirectory: async (directory) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .forEach((path) => contents.delete(path)),
  };
}
