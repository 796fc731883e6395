import { ENTRY_FIELDS, isDeletion, type Version } from './manifest';

// Joining two folders of one name changes a document's folderId without making a new version.
const TIE_BREAK_FIELDS = ENTRY_FIELDS.filter((field) => field !== 'folderId').sort();

/** A deletion sorts first, so it loses every tie. */
const tieBreakText = (version: Version) =>
  isDeletion(version) ? '' : JSON.stringify(version, TIE_BREAK_FIELDS);

/**
 * The merge rule, by which every phone picks the same winner. Above zero when `a` wins, below when
 * `b` does, and zero when they are one version. Any version beats none.
 */
export function compareVersions(a: Version | null, b: Version | null): number {
  if (!a || !b) return Number(a !== null) - Number(b !== null);
  if (a.updatedAt !== b.updatedAt) return a.updatedAt - b.updatedAt;

  const [textOfA, textOfB] = [tieBreakText(a), tieBreakText(b)];
  if (textOfA === textOfB) return 0;
  return textOfA > textOfB ? 1 : -1;
}

/** The winner for each id. Of equal versions, the first is kept. */
export function mergeVersions<Kind extends Version>(versions: Kind[]): Map<string, Kind> {
  const winners = new Map<string, Kind>();
  for (const version of versions) {
    const rival = winners.get(version.id) ?? null;
    if (compareVersions(version, rival) > 0) winners.set(version.id, version);
  }
  return winners;
}

/** Those of `versions` that beat whatever `others` has for their id. */
export function newerThan<Kind extends Version>(versions: Kind[], others: Kind[]): Kind[] {
  const rivals = mergeVersions(others);
  return versions.filter((version) => compareVersions(version, rivals.get(version.id) ?? null) > 0);
}
