import { SIGNS } from '@ruya/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

/** Many users who want the morning push, put straight into the database: signing each up would take hours. */
export async function seedSubscribers(db: Db, count: number): Promise<void> {
  await db.execute(sql`
    with people as materialized (
      select gen_random_uuid() as id, gen_random_uuid() as session, n from generate_series(1, ${count}::int) n
    ), a as (
      insert into accounts (id, email, created_at) select id, id || '@example.test', now() from people
    ), p as (
      insert into profiles (user_id, display_name, birth_date, sign, gender, notify_daily, created_at)
      select id, 'Deneme', '1995-03-05', ${JSON.stringify(SIGNS)}::text::json ->> (n % 12), 'female', true, now()
      from people
    ), s as (
      insert into sessions (id, user_id, refresh_hash, expires_at) select session, id, session, '2100-01-01' from people
    )
    insert into push_tokens (user_id, token, session_id) select id, 'ExponentPushToken[' || id || ']', session from people`);
}
