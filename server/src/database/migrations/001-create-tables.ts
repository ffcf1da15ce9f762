import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE purchases (
      store text NOT NULL,
      purchase_id_hash text NOT NULL,
      product_id text NOT NULL,
      status text NOT NULL,
      expires_at timestamptz,
      is_trial boolean NOT NULL,
      will_renew boolean NOT NULL,
      checked_at timestamptz NOT NULL,
      PRIMARY KEY (store, purchase_id_hash)
    );

    CREATE TABLE events (
      id uuid PRIMARY KEY,
      device_id uuid NOT NULL,
      platform text NOT NULL,
      app_version text NOT NULL,
      name text NOT NULL,
      properties jsonb NOT NULL,
      occurred_at timestamptz NOT NULL,
      received_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX events_received_at ON events (received_at);

    CREATE TABLE support_requests (
      id uuid PRIMARY KEY,
      reference_code text NOT NULL,
      received_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE support_messages (
      request_id uuid PRIMARY KEY REFERENCES support_requests ON DELETE CASCADE,
      email text NOT NULL,
      message text NOT NULL,
      platform text NOT NULL,
      app_version text NOT NULL
    );

    -- The layout is rate-limiter-flexible's. Counters need not survive a crash, so they skip the WAL.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
