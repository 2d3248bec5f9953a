import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { PaymentGateway } from './gateways/paymentGateway';
import type { SmsGateway } from './gateways/smsGateway';

/** Business time. Retry delays use PostgreSQL's clock, which all instances share. */
export interface Clock {
  getTime(): Date;
}

/** The dependencies that an entry point hands to the routes and the workers. */
export interface ServerContext {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  paymentGateway: PaymentGateway;
  smsGateway: SmsGateway;
}
