import { useNavigation } from '@react-navigation/native';
import { whichDrives } from '@/constants/drives';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';

/** Most people have no such drive, so this also leads to the free way of protecting their papers. */
export function WhichDrivesBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      kind="tip"
      message={`${whichDrives()} ${t('No such drive? Saving to a file is free.')}`}
      action={{
        label: t('Save everything to a file'),
        onPress: () => navigation.navigate('SaveToFile'),
      }}
    />
  );
}
