import { listDrafts } from '@/db/drafts';
import { migrate } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations';
import { NO_ADJUSTMENT } from '@/domain/adjustment';
import { changeType, readForm } from '@/domain/document-form';
import { createNodeSql } from '../support/node-sql';
import { present } from '../support/test-library';

const BILL_IN_1_0 = {
  name: 'Rent',
  type: 'receipt_bill',
  folderId: null,
  amount: '500',
  currency: 'INR',
  primaryDate: null,
  secondaryDate: '2026-07-01',
  orderId: '',
  referenceNo: '',
  party: '',
  note: '',
  contactId: null,
  contactName: '',
  tags: [],
  typedTag: '',
  hiddenFields: [],
};

/** An edit that version 1.0 left unfinished, after the type had been changed to Ticket. */
async function upgradeEdit(saved: object[] = [], pages: object[] = []) {
  const hiddenFields = [
    { kind: 'amount', key: 'amount', label: 'Amount' },
    { kind: 'date', key: 'secondaryDate', label: 'Due date' },
  ];
  const form = { ...BILL_IN_1_0, type: 'ticket', hiddenFields };
  const draft = {
    id: 'edit',
    original: { form: BILL_IN_1_0, pages: saved },
    changed: true,
    form,
    pages,
  };

  const sql = await createNodeSql().openSql();
  await migrate(sql, MIGRATIONS.slice(0, 2));
  await sql.run("INSERT INTO drafts VALUES ('edit', ?, 0)", [JSON.stringify(draft)]);
  await migrate(sql);
  return present((await listDrafts(sql))[0]);
}

test('values that a draft of version 1.0 had hidden come back with their type', async () => {
  const { form } = await upgradeEdit();

  expect(changeType(form, 'receipt_bill')).toMatchObject({
    amount: '500',
    secondaryDate: '2026-07-01',
  });
});

test('saving such a draft under its new type clears them', async () => {
  const { form } = await upgradeEdit();

  expect(readForm(form).details).toMatchObject({ amount: null, secondaryDate: null });
});

test('the document that such an edit began from can still be read', async () => {
  const { original } = await upgradeEdit();

  expect(readForm(present(original).form).details).toMatchObject({ amount: 50000 });
});

test('a page that such an edit had turned is tied to the saved page that it replaces', async () => {
  const adjustment = { corners: NO_ADJUSTMENT.corners, quarterTurns: 1, look: 'original' };
  const { pages } = await upgradeEdit(
    [{ id: 'card', fileName: 'card.jpg' }],
    [
      {
        page: { id: 'turned', fileName: 'turned.jpg' },
        photo: { fileName: 'card.jpg' },
        adjustment,
      },
      {
        page: { id: 'added', fileName: 'added.jpg' },
        photo: { fileName: 'photo.jpg' },
        adjustment,
      },
    ],
  );

  expect(pages.map(({ source }) => source)).toEqual([
    { pageId: 'card', adjustment: NO_ADJUSTMENT },
    undefined,
  ]);
});
