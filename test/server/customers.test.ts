import { randomUUID } from 'node:crypto';
import { deleteCustomer, rejectionReasons, submitCustomer } from '@aco/domain/protocol/customers';
import { companies } from '@aco/server/companies/tables';
import { answerNewCustomer } from '@aco/server/customers/answer-new-customer';
import { newCustomers } from '@aco/server/db/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { ROSSI_VAT_NUMBER, sampleCustomerDetails } from '../support/customer-fixtures';
import { useCompanyFactory } from '../support/use-company-factory';

const createCompany = useCompanyFactory();

const createBody = (changes = {}) => ({ ...sampleCustomerDetails, id: randomUUID(), ...changes });
const postCustomer = (device, body) => device.account.api.call(submitCustomer, body);
const postDeletion = async (device, id) => (await device.account.api.call(deleteCustomer, { id })).value;

async function createPendingCustomer() {
  const environment = await createCompany();
  const body = createBody();
  await postCustomer(environment.agent, body);
  const answerCustomer = (answer) => answerNewCustomer(environment.context, environment.company, body.id, answer);
  return { ...environment, body, answerCustomer };
}

describe('POST /customers', () => {
  test('20 parallel posts make one customer', async () => {
    const { agent, erp } = await createCompany();
    const body = createBody();

    const responses = await Promise.all(Array.from({ length: 20 }, () => postCustomer(agent, body)));

    expect(responses.map(({ value }) => value.status)).toEqual(Array(20).fill('pending'));
    expect(await erp.receiveCustomers()).toMatchObject([{ customer_id: body.id }]);
  });

  test('the same id with other content is a conflict', async () => {
    const { agent, body } = await createPendingCustomer();

    const { refusal } = await postCustomer(agent, { ...body, name: 'Other' });

    expect(refusal).toMatchObject({ error: 'id-conflict', id: body.id });
  });

  test('of two parallel customers with one VAT number, one is rejected', async () => {
    const { agent } = await createCompany();

    const responses = await Promise.all([postCustomer(agent, createBody()), postCustomer(agent, createBody())]);

    expect(responses.map(({ value }) => value.status).toSorted()).toEqual(['pending', 'rejected']);
  });

  test("a duplicate of another agent's customer is rejected without naming it", async () => {
    const { signIn } = await createCompany();
    const body = createBody({ vatNumber: ROSSI_VAT_NUMBER.slice(2) });

    const { value } = await postCustomer(await signIn('agent', { agentCode: 'A2' }), body);

    expect(value).toEqual({
      id: body.id,
      status: 'rejected',
      reason: 'A customer with this VAT number already exists',
    });
  });

  test('an invalid VAT number is refused', async () => {
    const { agent } = await createCompany();

    const { refusal } = await postCustomer(agent, createBody({ vatNumber: 'IT12345670018' }));

    expect(refusal.message).toContain('vatNumber');
  });

  test('a customer user is refused', async () => {
    const { signIn } = await createCompany();

    const { refusal } = await postCustomer(await signIn('customer'), createBody());

    expect(refusal.error).toBe('forbidden');
  });

  test('a price list that agents may not assign is rejected', async () => {
    const { agent, context, company } = await createCompany();
    await context.db
      .update(companies)
      .set({ assignablePriceLists: ['L1'] })
      .where(eq(companies.id, company.id));

    const { value } = await postCustomer(agent, createBody({ priceList: 'L2' }));

    expect(value).toMatchObject({ status: 'rejected', reason: rejectionReasons.priceListNotAllowed });
  });

  test("a correction of another agent's customer leaves it pending", async () => {
    const { agent, signIn, body } = await createPendingCustomer();

    await postCustomer(await signIn('agent', { agentCode: 'A2' }), createBody({ replacesId: body.id }));

    expect((await postCustomer(agent, body)).value.status).toBe('pending');
  });

  test('a customer offered again after the database lost it is not exported twice', async () => {
    const { agent, context, erp, body } = await createPendingCustomer();
    await erp.receiveCustomers();
    await context.db.delete(newCustomers).where(eq(newCustomers.id, body.id));

    await postCustomer(agent, body);

    expect(await erp.receiveCustomers()).toHaveLength(1);
  });
});

describe('POST /customers/delete', () => {
  test('a replayed upload does not bring a deleted customer back', async () => {
    const { agent, erp, body } = await createPendingCustomer();
    await postDeletion(agent, body.id);

    await postCustomer(agent, body);

    expect(await erp.receiveCustomers()).toEqual([]);
  });

  test("another agent's customer is not deleted", async () => {
    const { signIn, body } = await createPendingCustomer();

    expect(await postDeletion(await signIn('agent', { agentCode: 'A2' }), body.id)).toMatchObject({ deleted: false });
  });
});

describe('answerNewCustomer', () => {
  test('a link needs an existing customer', async () => {
    const { answerCustomer } = await createPendingCustomer();

    expect(await answerCustomer({ status: 'linked', erpCode: 'C9' })).toEqual({ ok: false, error: 'erp-code-unknown' });
  });

  test('an accepted customer cannot get another code', async () => {
    const { answerCustomer } = await createPendingCustomer();
    await answerCustomer({ status: 'accepted', erpCode: 'C1' });

    expect(await answerCustomer({ status: 'accepted', erpCode: 'C2' })).toEqual({
      ok: false,
      error: 'already-answered',
    });
  });

  test('a rejection repeated after a link changes nothing', async () => {
    const { answerCustomer } = await createPendingCustomer();
    await answerCustomer({ status: 'rejected', reason: 'Known as C0043' });
    await answerCustomer({ status: 'linked', erpCode: 'C0043' });

    expect(await answerCustomer({ status: 'rejected', reason: 'Known as C0043' })).toEqual({
      ok: true,
      changed: false,
    });
  });
});
