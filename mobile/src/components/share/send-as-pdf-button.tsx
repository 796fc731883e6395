import { useNavigation } from '@react-navigation/native';
import type { DocumentQuery } from '@/domain/search';
import { useAction } from '@/hooks/use-action';
import { useFindAll } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { Button } from '../ui/button';

interface Props {
  query: DocumentQuery;
  /** Offered as the name of the PDF. */
  name?: string;
}

export function SendAsPdfButton({ query, name }: Props) {
  const navigation = useNavigation();
  const findAll = useFindAll(query);
  const open = useAction(async () =>
    navigation.navigate('SendAsPdf', { ids: await findAll(), name }),
  );
  return (
    <Button
      kind="link"
      icon="document-text-outline"
      label={t('Send as one PDF')}
      onPress={open.run}
    />
  );
}
