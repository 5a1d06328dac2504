import pg from 'pg';

/** Connection exception, transaction rollback, insufficient resources and operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
/** pg and pg-pool report a lost or unavailable connection by message only. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const SQLSTATES = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  inFailedTransaction: '25P02',
  insufficientPrivilege: '42501',
  diskFull: '53100',
} as const;

/** Whether the same request can succeed later. */
export function isTransientDatabaseError(error: Error): boolean {
  return error instanceof pg.DatabaseError
    ? TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '')
    : CONNECTION_MESSAGE_PATTERN.test(error.message);
}
