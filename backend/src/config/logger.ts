import { type DestinationStream, pino } from 'pino';

/**
 * Only the innermost cause's own words. The errors wrapped around it, and its other properties,
 * carry a query's values or a request's body.
 */
function summarise(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof AggregateError) return summarise(error.errors[0]);
  if (error.cause) return summarise(error.cause);
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(destination?: DestinationStream) {
  return pino({ serializers: { err: summarise } }, destination);
}
