/** A kilobyte here is 1000 bytes, so a file also passes a portal that counts 1024. */
export const SIZE_LIMITS = [
  { label: '100 KB', bytes: 100_000 },
  { label: '200 KB', bytes: 200_000 },
  { label: '500 KB', bytes: 500_000 },
  { label: '1 MB', bytes: 1_000_000 },
  { label: '2 MB', bytes: 2_000_000 },
] as const;
