export type SqlValue = string | number | null;

export interface Sql {
  /** Runs any number of statements that take no values. */
  exec(statements: string): Promise<void>;
  run(statement: string, values?: SqlValue[]): Promise<{ changes: number }>;
  all<Row>(query: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}
