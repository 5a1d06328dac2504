import type { DatabaseDriver, SqlConnection } from '../src';

/** Wraps `driver` so that `beforeStatement` can count, precede or fail each SQL statement. */
export function observeStatements(
  driver: DatabaseDriver,
  beforeStatement: (statement: string, connection: SqlConnection) => unknown,
): DatabaseDriver {
  return {
    ...driver,
    async openDatabase(name) {
      const connection = await driver.openDatabase(name);
      const wrapMethod = (method) => async (statement, parameters) => {
        await beforeStatement(statement, connection);
        return method(statement, parameters);
      };
      return {
        close: connection.close,
        execute: wrapMethod(connection.execute),
        run: wrapMethod(connection.run),
        selectAll: wrapMethod(connection.selectAll),
      };
    },
  };
}
