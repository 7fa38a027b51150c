export type SqlValue = string | number | null;

/** Parameters are positional (`?`). Pass a list as one JSON parameter and read it with `json_each(?)`. */
export interface Sql {
  all<Result>(statement: string, params?: SqlValue[]): Promise<Result[]>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
}

/** One open SQLite connection. */
export interface SqlDriver extends Sql {
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface Transaction extends Sql {
  /** Runs once the transaction is durable, before any other caller gets the connection. */
  afterCommit(effect: () => void): void;
}
