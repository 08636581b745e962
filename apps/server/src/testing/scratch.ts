import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { templateDatabase } from './template';

export interface Scratch {
  env: { DATA_DIR: string; DATABASE_URL?: string; PORT: string; TEXT_MODEL: string };
  remove(): Promise<void>;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a server with empty data: on PGlite, or on a new PostgreSQL database where `TEST_DATABASE_URL` is set. */
export async function createScratch(adminUrl = process.env.TEST_DATABASE_URL): Promise<Scratch> {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'ruya-')), PORT: '0', TEXT_MODEL: 'lexicon' };
  const removeFolder = async (): Promise<void> => rmSync(env.DATA_DIR, { recursive: true, force: true });
  if (!adminUrl) {
    cpSync(await templateDatabase(), join(env.DATA_DIR, 'database'), { recursive: true });
    return { env, remove: removeFolder };
  }

  const name = `ruya_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `CREATE DATABASE ${name}`);
  return {
    env: { ...env, DATABASE_URL: Object.assign(new URL(adminUrl), { pathname: name }).href },
    remove: () => administer(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`).then(removeFolder),
  };
}
