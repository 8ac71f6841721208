import type { Day } from '@aco/domain/days';
import { groupBy } from '@aco/domain/group-by';
import { z } from 'zod';
import { listIds } from './collections';
import { encodeDay, idRecord, textValue } from './rpc/values';
import type { TrytonSession } from './session';

const agentSchema = idRecord.extend({
  'party.': idRecord.extend({ code: textValue, name: textValue, email: textValue, phone: textValue }),
});
const selectionSchema = idRecord.extend({ agent: z.int(), party: z.int().nullable(), sequence: z.int().nullable() });

/** An agent's code is that of its party. One party has an agent record for each of its commission plans. */
export type TrytonAgent = z.infer<typeof agentSchema>;

export interface AgentIndex {
  agents: TrytonAgent[];
  /** The agent that Tryton would put on a sale to this party. */
  findByCustomer: (partyId: number) => TrytonAgent | undefined;
  findByCode: (code: string) => TrytonAgent | undefined;
}

export async function readAgentIndex({ client, company }: TrytonSession, today: Day): Promise<AgentIndex> {
  const agentDomain = [
    ['company', '=', company.id],
    ['type_', '=', 'agent'],
  ];
  const agents = await client.search('commission.agent', agentDomain, agentSchema);
  const selectionDomain = [
    ['agent', 'in', listIds(agents)],
    ['employee', '=', null],
    ['OR', ['start_date', '=', null], ['start_date', '<=', encodeDay(today)]],
    ['OR', ['end_date', '=', null], ['end_date', '>=', encodeDay(today)]],
  ];
  const selections = await client.search('commission.agent.selection', selectionDomain, selectionSchema);
  selections.sort((first, second) => (first.sequence ?? 0) - (second.sequence ?? 0));
  const selectionsByParty = groupBy(selections, (selection) => selection.party);

  return {
    agents,
    findByCustomer(partyId) {
      // A selection without a party is the default.
      const [selection] = selectionsByParty.get(partyId) ?? selectionsByParty.get(null) ?? [];
      return agents.find((agent) => agent.id === selection?.agent);
    },
    findByCode: (code) => agents.findLast((agent) => agent['party.'].code === code),
  };
}
