import { expect, test } from 'vitest';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const getEnvironment = useSharedEnvironment({ feeds: {} });

// The startup parameter `options`, which PgBouncer refuses, would have the source `client`.
test('a pooled connection has jit turned off by a statement', async () => {
  const { rows } = await getEnvironment().context.db.execute(
    "select setting, source from pg_settings where name = 'jit'",
  );
  expect(rows).toEqual([{ setting: 'off', source: 'session' }]);
});
