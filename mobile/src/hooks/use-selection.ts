import { useState } from 'react';

const NOTHING: ReadonlySet<string> = new Set();

/** Ids in the order that they were picked. Another list starts with none, so nothing unseen stays picked. */
export function useSelection(list: string) {
  const [picked, setPicked] = useState({ list, ids: NOTHING });
  if (picked.list !== list) setPicked({ list, ids: NOTHING });

  const { ids } = picked;
  const replace = (next: string[]) => setPicked({ list, ids: new Set(next) });
  return {
    ids,
    replace,
    clear: () => replace([]),
    toggle: (id: string) =>
      replace(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id]),
  };
}
