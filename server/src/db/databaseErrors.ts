interface DriverError {
  code?: string;
  constraint?: string;
  routine?: string;
  message?: string;
}

/** Drizzle wraps the driver's error. */
function driverError(error: unknown): DriverError {
  const { cause } = Object(error) as Error;
  return Object(cause ?? error) as DriverError;
}

export const violates = (error: unknown, constraint: string): boolean => driverError(error).constraint === constraint;

const FOREIGN_KEY_VIOLATION = '23503';
const POLICY_CHECK = 'ExecWithCheckOptions';

/** A row was refused because its owner or parent was deleted while the request ran. */
export function lostItsOwner(error: unknown): boolean {
  const { code, routine } = driverError(error);
  return code === FOREIGN_KEY_VIOLATION || routine === POLICY_CHECK;
}

/** Socket errors, then SQLSTATE classes: connection, resources, shutdown. */
const OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53...|57P0.)$/;
/** node-postgres gives these no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
