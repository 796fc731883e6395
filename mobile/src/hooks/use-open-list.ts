import { useNavigation } from '@react-navigation/native';
import { EVERYTHING } from '@/domain/search';

/** Opens the documents of a folder, a tag or a person. */
export function useOpenList() {
  const navigation = useNavigation();
  return {
    folder: (id: string) => navigation.navigate('Folder', { id }),
    tag: (tag: string) => navigation.navigate('Matches', { query: { ...EVERYTHING, tags: [tag] } }),
    person: (person: string) =>
      navigation.navigate('Matches', { query: { ...EVERYTHING, person } }),
  };
}
