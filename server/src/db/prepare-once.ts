import type { Db } from './connect';

/** Memoizes `prepare` for each pool or connection: building a statement costs drizzle more than running it. */
export function prepareOnce<Statement>(prepare: (db: Db) => Statement): (db: Db) => Statement {
  // Every transaction on one connection has the same session.
  const statementsBySession = new WeakMap<object, Statement>();
  return (db) => {
    const statement = statementsBySession.get(db._.session) ?? prepare(db);
    statementsBySession.set(db._.session, statement);
    return statement;
  };
}
