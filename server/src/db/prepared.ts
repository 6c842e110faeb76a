import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

export type PreparedQuery<Args, Row> = (db: Db, args: Args) => Promise<Row[]>;

/**
 * Builds and compiles a query once per database, because that costs more than running it.
 * `build` gets placeholders, so it may pass its arguments on as values but never look at them.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): PreparedQuery<Args, Row> {
  const compiledByDialect = new WeakMap<object, CompiledQuery<Row>>();

  return async (db, args) => {
    const dialect = db.getExecutor().adapter;
    let compiled = compiledByDialect.get(dialect);
    if (!compiled) {
      const placeholders = Object.fromEntries(Object.keys(args).map((key) => [key, Symbol(key)]));
      compiled = build(db, placeholders as Args).compile();
      compiledByDialect.set(dialect, compiled);
    }
    const parameters = compiled.parameters.map((value) =>
      typeof value === 'symbol' ? args[value.description as keyof Args] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
