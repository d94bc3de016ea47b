import type { SqlConnection, SqlValue } from '@/services/sql/sql.types';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

type Encoding = 'plain' | 'boolean' | 'json';

/** Maps each field of `Row` to a column of the same name. Names are constants, never user text. */
export type Table<Row> = { name: string; columns: Record<keyof Row, Encoding> };

function listColumns<Row>(table: Table<Row>): (keyof Row & string)[] {
  return Object.keys(table.columns) as (keyof Row & string)[];
}

function encodeValue(value: unknown, encoding: Encoding): SqlValue {
  if (encoding === 'json') return JSON.stringify(value);
  return encoding === 'boolean' ? Number(value) : (value as SqlValue);
}

function decodeValue(value: unknown, encoding: Encoding): unknown {
  return encoding === 'json' ? JSON.parse(String(value)) : Boolean(value);
}

/** Selects rows in insertion order, unless `clause` says otherwise. */
export async function selectRows<Row>(
  sql: SqlConnection,
  table: Table<Row>,
  clause = 'ORDER BY rowid',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const columns = listColumns(table);
  const rows = await sql.getAllAsync<Record<string, unknown>>(
    `SELECT "${columns.join('", "')}" FROM ${table.name} ${clause}`,
    parameters,
  );
  for (const column of columns.filter((name) => table.columns[name] !== 'plain')) {
    for (const row of rows) row[column] = decodeValue(row[column], table.columns[column]);
  }
  return rows as Row[];
}

/** Inserts `rows`, and updates those whose primary key exists. */
export async function upsertRows<Row>(
  sql: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const columns = listColumns(table);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.map((column) => `"${column}" = excluded."${column}"`).join();
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    await sql.runAsync(
      `INSERT INTO ${table.name} ("${columns.join('", "')}")
       VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) =>
        columns.map((column) => encodeValue(row[column], table.columns[column])),
      ),
    );
  }
}

export async function replaceRows<Row>(
  sql: SqlConnection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  await sql.execAsync(`DELETE FROM ${table.name}`);
  await upsertRows(sql, table, rows);
}
