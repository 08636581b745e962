import { GENDERS, SIGNS } from '@ruya/core';
import { boolean, date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';
import { owner } from '../auth/tables';

export const profiles = pgTable('profiles', {
  userId: owner().primaryKey(),
  displayName: text().notNull(),
  birthDate: date().notNull(),
  signOverride: text({ enum: SIGNS }),
  /** The override, or else the sign of the birth date. */
  sign: text({ enum: SIGNS }).notNull(),
  gender: text({ enum: GENDERS }).notNull(),
  notifyDaily: boolean().notNull(),
  /** When she consented to the processing of her dreams; null if she has not, or has withdrawn it. */
  consentedAt: instant(),
  /** The wording that she agreed to at that time. */
  consentVersion: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

export type ProfileRow = typeof profiles.$inferSelect;
