import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CONTENTS_TEXT_INSET, ContentsRow } from '@/components/share/contents-row';
import { ContentsTotal } from '@/components/share/contents-total';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorText } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { SwitchRow } from '@/components/ui/menu-row';
import { PendingScreen } from '@/components/ui/pending-screen';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { TextField } from '@/components/ui/text-field';
import { LIMITS } from '@/constants/limits';
import { formatDay } from '@/domain/day';
import type { DocumentRecord } from '@/domain/document';
import { errorMessage } from '@/domain/errors/user-error';
import { normaliseLine } from '@/domain/text';
import { checkContents, MAX_PDF_PAGES, oldestFirst } from '@/export/pdf/contents';
import { useLiveDocuments } from '@/hooks/use-sharing';
import { useToday } from '@/hooks/use-today';
import { currentLanguage, inEnglish, t } from '@/i18n';

type Params = {
  ids: string[];
  name?: string;
  /** Set by the next screen, once the PDF has been handed to another app. */
  shared?: boolean;
};

export function SendAsPdfScreen({ route: { params } }: StaticScreenProps<Params>) {
  const tooMany = params.ids.length > MAX_PDF_PAGES;
  const query = useLiveDocuments(tooMany ? [] : params.ids);
  const title = t('Send as one PDF');

  if (tooMany) {
    return (
      <PushedScreen title={title}>
        <EmptyState
          icon="documents-outline"
          message={t(
            'One PDF holds up to {limit} pages. Go back, and search for or select fewer documents.',
            { limit: MAX_PDF_PAGES },
          )}
        />
      </PushedScreen>
    );
  }
  if (!query.data?.length) return <PendingScreen title={title} query={query} />;
  return <Contents {...params} title={title} records={query.data} />;
}

type Props = Omit<Params, 'ids'> & { title: string; records: DocumentRecord[] };

function Contents({ title, records, name: offeredName = '', shared = false }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const [name, setName] = useState(offeredName);
  const [withList, setWithList] = useState(true);
  const [listInEnglish, setListInEnglish] = useState(true);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [order, setOrder] = useState<string[] | null>(null);
  const [previewed, setPreviewed] = useState('');

  const choices = JSON.stringify([name, leftOut, order]);
  const isChanged = name !== offeredName || leftOut.length > 0 || order !== null;
  const isSent = shared && choices === previewed;

  const rows =
    order?.flatMap((id) => records.find((each) => each.id === id) ?? []) ?? oldestFirst(records);
  const included = rows.filter(({ id }) => !leftOut.includes(id));
  const error = checkContents(included);
  const wordName = () => t('Documents, {date}', { date: formatDay(today) });
  const defaultName = listInEnglish ? inEnglish(wordName) : wordName();

  const toggle = (id: string) =>
    setLeftOut((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));

  function move(movedId: string, toIndex: number) {
    const others = rows.map(({ id }) => id).filter((id) => id !== movedId);
    setOrder([...others.slice(0, toIndex), movedId, ...others.slice(toIndex)]);
  }

  function next() {
    if (!isSent) navigation.setParams({ shared: false });
    setPreviewed(choices);
    navigation.navigate('SharePdf', {
      ids: included.map(({ id }) => id),
      title: normaliseLine(name) || defaultName,
      withList,
      listInEnglish,
    });
  }

  const header = (
    <Column>
      <TextField
        label={t('Name of the PDF')}
        placeholder={defaultName}
        value={name}
        maxLength={LIMITS.name}
        returnKeyType="done"
        onChangeText={setName}
      />
      <SwitchRow
        label={t('Start with a list')}
        hint={t('Dates, amounts, page numbers and the total')}
        on={withList}
        onChange={setWithList}
      />
      {withList && currentLanguage() !== 'en' && (
        <SwitchRow
          label={t('Write the list in English')}
          hint={t('For an office that may not read your language')}
          on={listInEnglish}
          onChange={setListInEnglish}
        />
      )}
      <ContentsTotal records={included} />
    </Column>
  );
  const footer = (
    <>
      {error && <ErrorText>{errorMessage(error)}</ErrorText>}
      <Button label={t('Next')} disabled={error !== null} onPress={next} />
    </>
  );

  return (
    <PushedScreen title={title} footer={footer}>
      <LeaveGuard
        when={isChanged && !isSent}
        title={t('Discard this PDF?')}
        message={t('It has not been shared. Your documents stay as they are.')}
      />
      <CardList
        items={rows}
        keyOf={({ id }) => id}
        textInset={CONTENTS_TEXT_INSET}
        header={header}
        renderRow={(record) => (
          <ContentsRow
            record={record}
            included={!leftOut.includes(record.id)}
            index={rows.indexOf(record)}
            lastIndex={rows.length - 1}
            onToggle={() => toggle(record.id)}
            onMove={(toIndex) => move(record.id, toIndex)}
          />
        )}
      />
    </PushedScreen>
  );
}
