import { useNavigation } from '@react-navigation/native';
import { EVERYTHING } from '@/domain/search';

/** Opens the documents of a folder, a tag or a person. */
export function useOpenList() {
  const navigation = useNavigation();
  return {
    folder: (id: string) => navigation.navigate('Folder', { id }),
    tag: (name: string) =>
      navigation.navigate('Matches', {
        title: `Tagged ${name}`,
        name,
        query: { ...EVERYTHING, tags: [name] },
      }),
    person: (name: string) =>
      navigation.navigate('Matches', { title: name, name, query: { ...EVERYTHING, person: name } }),
  };
}
