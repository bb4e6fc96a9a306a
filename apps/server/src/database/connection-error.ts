/** SQLSTATE: connection exception, shutdown or start-up, and too many connections. */
const SQL_STATE_PATTERN = /^(08...|57P0[123]|53300)$/;
const SOCKET_CODE_PATTERN = /^E(CONN\w+|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
/** The errors that `pg` raises itself have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** Whether a query failed because PostgreSQL is unavailable, so that repeating it can succeed. */
export function isConnectionError({ code = '', message }: Error & { code?: string }): boolean {
  return (
    SQL_STATE_PATTERN.test(code) ||
    SOCKET_CODE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
