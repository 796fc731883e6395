// The ZIP container, as PKWARE's APPNOTE.TXT lays it out. Of the libraries that run on a phone, none
// reads a file by ranges, and their streams put sizes after the bytes, which Java's reader refuses.

/** A record's signature, and the width in bytes of each field after it. */
export interface Layout<Field extends string> {
  signature: number;
  widths: Record<Field, number>;
}

const ENTRY = {
  version: 2,
  flags: 2,
  method: 2,
  time: 4,
  crc: 4,
  packedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};
export const LOCAL_HEADER = { signature: 0x04034b50, widths: ENTRY };
export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  widths: { madeBy: 2, ...ENTRY, commentLength: 2, disk: 2, internal: 2, attributes: 4, offset: 4 },
};
export const END = {
  signature: 0x06054b50,
  widths: { disks: 4, countHere: 2, count: 2, size: 4, offset: 4, commentLength: 2 },
};
export const END_64 = {
  signature: 0x06064b50,
  widths: { length: 8, versions: 4, disks: 8, countHere: 8, count: 8, size: 8, offset: 8 },
};

export const FLAGS = { encrypted: 0x1, sizesFollow: 0x8, utf8: 0x800 };
export const STORED = 0;

export const readNumber = (bytes: Uint8Array, at: number, width: number) =>
  bytes.subarray(at, at + width).reduceRight((value, byte) => value * 256 + byte, 0);

const toBytes = (value: number, width: number) =>
  Array.from({ length: width }, (_, index) => Math.floor(value / 256 ** index) % 256);

const fieldsOf = <Field extends string>({ widths }: Layout<Field>) =>
  Object.entries(widths) as [Field, number][];
export const lengthOf = (layout: Layout<string>) =>
  fieldsOf(layout).reduce((sum, [, width]) => sum + width, 4);

/** A field that is not given is 0. */
export function encode<Field extends string>(
  layout: Layout<Field>,
  values: Partial<Record<Field, number>>,
  name: Iterable<number> = [],
) {
  const fields = fieldsOf(layout).flatMap(([field, width]) => toBytes(values[field] ?? 0, width));
  return Uint8Array.of(...toBytes(layout.signature, 4), ...fields, ...name);
}

/** Null when there is no such record at the start of the bytes. */
export function decode<Field extends string>(layout: Layout<Field>, bytes: Uint8Array) {
  if (readNumber(bytes, 0, 4) !== layout.signature || bytes.length < lengthOf(layout)) return null;
  const record = {} as Record<Field, number>;
  let at = 4;
  for (const [field, width] of fieldsOf(layout)) {
    record[field] = readNumber(bytes, at, width);
    at += width;
  }
  return record;
}
