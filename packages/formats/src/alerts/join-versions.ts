import type { Warning } from '@tornado/model/warning';

/** Sorts by start time. A correction starts with the version that it replaces, and outlasts it. */
export function removeDuplicateVersions(versions: readonly Warning[]): Warning[] {
  const entries = versions
    .toSorted(
      (first, second) =>
        first.startTimeMs - second.startTimeMs || first.endTimeMs - second.endTimeMs,
    )
    .map((version) => [`${version.id}/${version.startTimeMs}`, version] as const);
  return [...new Map(entries).values()];
}

/**
 * Joins archived versions from several responses. Where an update is missing, the last known
 * polygon holds until the next known version or the warning's expiry.
 */
export function joinWarningVersions(versions: readonly Warning[]): Warning[] {
  const versionsByWarning = Map.groupBy(removeDuplicateVersions(versions), ({ id }) => id);
  return [...versionsByWarning.values()].flatMap((warningVersions) =>
    warningVersions.map((version, index) => ({
      ...version,
      endTimeMs: warningVersions[index + 1]?.startTimeMs ?? version.expiryTimeMs,
    })),
  );
}
