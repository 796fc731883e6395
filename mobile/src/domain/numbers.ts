/** In thousands, as the phone's own storage settings count. */
export function formatBytes(bytes: number): string {
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1e3)} KB`;
  if (bytes <= 999_000_000) return `${Number((bytes / 1e6).toFixed(1))} MB`;
  return `${Number((bytes / 1e9).toFixed(1))} GB`;
}
