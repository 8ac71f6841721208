import { z } from 'zod';
import { recordAudit } from '../../audit/record-audit';
import type { Context } from '../../context';
import { listUnconfirmedExports, requeueExports } from '../../erp/connections/unconfirmed-exports';
import { completeExport, type ExportBatch } from '../../erp/export/export-steps';
import type { Server } from '../../http/server-type';
import { idParams } from '../id-params';
import { Actions, Button, EmptyState, Hint, Section } from '../kit/blocks';
import { Form } from '../kit/form';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import { CONNECTIONS_PATH } from './connections-page';
import { connectionTexts } from './texts';
import { unconfirmedTexts } from './unconfirmed-texts';

const UNCONFIRMED_PATH = `${CONNECTIONS_PATH}/unconfirmed`;

type ExportedRecord = ExportBatch['orders' | 'customers'][number];

const getRecordName = (record: ExportedRecord) => ('number' in record ? record.number : record.name);

function UnconfirmedPage({ records }: { records: ExportedRecord[] }) {
  const texts = useTexts(unconfirmedTexts);
  const { formatInstant } = useFormats();
  const columns: Column<ExportedRecord>[] = [
    {
      header: texts.record,
      render: (record) => (
        <>
          <a href={`/office/${'number' in record ? 'orders' : 'customers'}/${record.id}`}>{getRecordName(record)}</a>
          <Hint>{'number' in record ? record.customerName : texts.newCustomer}</Hint>
        </>
      ),
    },
    { header: texts.exportedAt, render: ({ exportedAt }) => exportedAt && formatInstant(exportedAt) },
    {
      header: texts.decision,
      render: ({ id }) => (
        <Form action={`${UNCONFIRMED_PATH}/${id}`}>
          <Actions>
            <Button name="decision" value="confirmed">
              {texts.confirm}
            </Button>
            <Button name="decision" value="requeued">
              {texts.requeue}
            </Button>
          </Actions>
        </Form>
      ),
    },
  ];
  return (
    <Page
      title={texts.title}
      intro={texts.intro}
      parent={{ href: CONNECTIONS_PATH, label: useTexts(connectionTexts).title }}
    >
      <Section>
        {records.length > 0 ? (
          <Table label={texts.title} columns={columns} rows={records} />
        ) : (
          <EmptyState text={texts.empty} />
        )}
      </Section>
    </Page>
  );
}

export function registerUnconfirmedPage(server: Server, context: Context): void {
  server.get('/connections/unconfirmed', async (request, reply) => {
    const { customers, orders } = await listUnconfirmedExports(context, getAdmin(request).company);
    return sendPage(reply, <UnconfirmedPage records={[...customers, ...orders]} />);
  });

  const schema = { params: idParams, body: z.object({ decision: z.enum(['confirmed', 'requeued']) }) };
  server.post('/connections/unconfirmed/:id', { schema }, async (request, reply) => {
    const admin = getAdmin(request);
    const texts = getTexts(request, unconfirmedTexts);
    const { customers, orders } = await listUnconfirmedExports(context, admin.company);
    const isSelected = ({ id }: ExportedRecord) => id === request.params.id;
    const batch = { customers: customers.filter(isSelected), orders: orders.filter(isSelected) };
    const [record] = [...batch.customers, ...batch.orders];
    if (!record) return redirectWithNotice(reply, UNCONFIRMED_PATH, texts.alreadyDecided, 'info');

    const { decision } = request.body;
    if (decision === 'confirmed') await completeExport(context, admin.company, batch);
    else await requeueExports(context, admin.company, batch);
    await recordAudit(context.db, admin, {
      action: `export-${decision}`,
      subjectId: record.id,
      subjectName: getRecordName(record),
    });
    return redirectWithNotice(reply, UNCONFIRMED_PATH, texts.saved);
  });
}
