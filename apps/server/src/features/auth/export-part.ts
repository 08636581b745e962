import { eq } from 'drizzle-orm';
import type { Part } from '../export/part';
import { accounts } from './tables';

const { id, email, provenAt, createdAt } = accounts;

export const accountPart: Part = {
  name: 'account',
  tables: [accounts],
  single: true,
  async *read(db, userId) {
    const rows = await db.select({ id, email, provenAt, createdAt }).from(accounts).where(eq(id, userId));
    if (rows.length > 0) yield rows;
  },
};
