// Grouped here and not by Intl, which on a phone gives whatever the system's locale data holds.

/** 1,23,45,678 */
export function groupInLakhs(whole: number): string {
  return String(whole).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** 12,345,678 */
export function groupInThousands(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}
