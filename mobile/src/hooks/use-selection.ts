import { useState } from 'react';

const NOTHING: ReadonlySet<string> = new Set();

/**
 * Ids in the order that they were picked. They are dropped when the list changes or leaves the
 * front (null), so that nothing unseen stays picked.
 */
export function useSelection(list: string | null) {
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
