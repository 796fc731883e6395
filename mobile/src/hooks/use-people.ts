import { listPeople } from '@/db/people';
import { useRead } from './use-database';

export function usePeople() {
  return useRead(['library', 'people'], listPeople);
}
