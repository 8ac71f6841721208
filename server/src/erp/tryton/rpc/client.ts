import { z } from 'zod';
import { MINUTE_MS } from '../../../durations';
import type { TrytonSettings } from '../tables';
import { postRequest, type RpcTarget } from './post-request';
import { listFieldNames } from './values';

export const PAGE_SIZE = 500;

const LOGIN_TIMEOUT_MS = MINUTE_MS;
/** Tryton makes the invoice and the shipment of a sale within the call that confirms it. */
const CALL_TIMEOUT_MS = 4 * MINUTE_MS;

/** Clauses such as `['code', '=', 'C1']`. They are combined with AND, unless the first element is `'OR'`. */
export type Domain = readonly unknown[];
type CallContext = Record<string, unknown>;

/** A search includes deactivated records only with this context. */
export const INCLUDE_INACTIVE = { active_test: false };

/** A session of one user. A record schema both names the fields to read and validates them. */
export class TrytonClient {
  private readonly target: RpcTarget;
  /** The user's preferences, such as company, warehouse and language. Every call is made in this context. */
  readonly userContext: CallContext;

  constructor(target: RpcTarget, userContext: CallContext) {
    this.target = target;
    this.userContext = userContext;
  }

  /** `method` is a model's name and one of its methods, such as `sale.sale.quote`. */
  call<Result>(
    method: string,
    params: unknown[],
    resultSchema: z.ZodType<Result>,
    context?: CallContext,
  ): Promise<Result> {
    return postRequest(this.target, `model.${method}`, [...params, { ...this.userContext, ...context }], resultSchema);
  }

  read<Row>(model: string, ids: number[], schema: z.ZodType<Row>, context?: CallContext): Promise<Row[]> {
    return this.call(`${model}.read`, [ids, listFieldNames(schema)], z.array(schema), context);
  }

  async readOne<Row>(model: string, id: number, schema: z.ZodType<Row>): Promise<Row> {
    const [row] = await this.call(`${model}.read`, [[id], listFieldNames(schema)], z.tuple([schema]));
    return row;
  }

  async create(model: string, values: object): Promise<number> {
    const [id] = await this.call(`${model}.create`, [[values]], z.tuple([z.int()]));
    return id;
  }

  /** Yields at least one page. Paging is by id, because an offset skips a row whenever an earlier one is deleted. */
  async *searchPages<Row extends { id: number }>(
    model: string,
    domain: Domain,
    schema: z.ZodType<Row>,
    context?: CallContext,
  ): AsyncGenerator<Row[]> {
    let rows: Row[] = [];
    do {
      const pageDomain = [domain, ['id', '>', rows.at(-1)?.id ?? 0]];
      const params = [pageDomain, 0, PAGE_SIZE, [['id', 'ASC']], listFieldNames(schema)];
      rows = await this.call(`${model}.search_read`, params, z.array(schema), context);
      yield rows;
    } while (rows.length === PAGE_SIZE);
  }

  /** Returns all matching records, oldest first. */
  async search<Row extends { id: number }>(
    model: string,
    domain: Domain,
    schema: z.ZodType<Row>,
    context?: CallContext,
  ): Promise<Row[]> {
    const rows: Row[] = [];
    for await (const page of this.searchPages(model, domain, schema, context)) rows.push(...page);
    return rows;
  }

  /** Never rejects: a session that cannot be closed expires in Tryton. */
  async logOut(): Promise<void> {
    const target = { ...this.target, timeoutMs: LOGIN_TIMEOUT_MS };
    await postRequest(target, 'common.db.logout', [], z.unknown()).catch(() => undefined);
  }
}

type TrytonLogin = Pick<TrytonSettings, 'url' | 'database' | 'username' | 'password'>;

export async function logIn({ url, database, username, password }: TrytonLogin): Promise<TrytonClient> {
  const databaseUrl = `${url.replace(/\/$/, '')}/${encodeURIComponent(database)}/`;
  const [userId, sessionKey] = await postRequest(
    { url: databaseUrl, headers: {}, timeoutMs: LOGIN_TIMEOUT_MS },
    'common.db.login',
    [username, { password }],
    z.tuple([z.int(), z.string()], z.unknown()),
  );
  const authorization = `Session ${Buffer.from(`${username}:${userId}:${sessionKey}`).toString('base64')}`;
  const target = { url: databaseUrl, headers: { authorization }, timeoutMs: CALL_TIMEOUT_MS };
  const userContext = await postRequest(target, 'model.res.user.get_preferences', [true, {}], z.looseObject({}));
  return new TrytonClient(target, userContext);
}
