import type { ComponentChildren } from 'preact';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ComponentChildren;
  /** Aligns the column right. */
  numeric?: boolean;
}

interface TableProps<Row> {
  /** The accessible name. */
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Scrolls sideways on a narrow screen, instead of stacking each row's cells. */
  scrollable?: boolean;
}

export function Table<Row>({ label, columns, rows, scrollable }: TableProps<Row>) {
  const getCellClass = (column: Column<Row>) => (column.numeric ? 'numeric' : undefined);
  const table = (
    <table aria-label={label} class={scrollable ? undefined : 'stackable'}>
      <thead>
        <tr>
          {columns.map((column) => (
            <th scope="col" class={getCellClass(column)}>
              {column.header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr>
            {columns.map((column) => (
              <td data-label={column.header} class={getCellClass(column)}>
                <div>{column.render(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
  if (!scrollable) return table;
  return (
    <div class="scrollable" role="group" aria-label={label} tabIndex={0}>
      {table}
    </div>
  );
}
