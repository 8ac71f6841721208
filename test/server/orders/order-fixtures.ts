import { orders } from '@aco/server/db/tables';
import { matchOrder } from '@aco/server/orders/find-order';
import { createApiClient } from '../../support/api-client';
import { sampleFeeds } from '../../support/sample-feeds';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const { customers, items, customer_prices } = sampleFeeds;

/** The returned function adds a company with an API client for agent A1, on a server that the file's tests share. */
export function useApiCompanyFactory() {
  const getEnvironment = useSharedEnvironment({ feeds: {} });
  let companyCount = 0;

  return async () => {
    companyCount += 1;
    const { context, createCompany, createDirectory } = getEnvironment();
    const fixture = await createCompany(`company${companyCount}`, 'Acme Srl', { customers, items, customer_prices });
    const agent = await createApiClient(await fixture.createUser('agent'));
    const getOrder = async (id: string) =>
      (await context.db.select().from(orders).where(matchOrder(fixture.company.id, id)))[0];
    return { ...fixture, context, createDirectory, agent, getOrder };
  };
}
