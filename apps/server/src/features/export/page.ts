import { DISCLAIMER, formatDate, turkeyDay } from '@ruya/core';
import type { Db } from '../../db/database';
import { markup } from './markup';
import { PAGE_STYLE } from './page-style';
import type { Part } from './part';

const ORNAMENT = markup`<svg aria-hidden="true" viewBox="0 0 160 20" width="160" height="20">
<path d="M0 10H62M98 10H160" stroke="currentColor" stroke-width=".7"/>
<path d="M80 0Q81 9 90 10Q81 11 80 20Q79 11 70 10Q79 9 80 0" fill="currentColor"/></svg>`;

async function hasRecords({ read }: Part, db: Db, userId: string): Promise<boolean> {
  for await (const items of read(db, userId)) return items.length > 0;
  return false;
}

/** Her journal to read or print. It runs no script and asks no server for anything. */
export async function* pageOf(parts: Part[], db: Db, userId: string, now: Date): AsyncGenerator<string> {
  const chapters = [];
  for (const part of parts)
    if (part.chapter && (await hasRecords(part, db, userId))) chapters.push({ ...part, ...part.chapter });

  yield markup`<!doctype html>
<html lang="tr"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>Rüya Defteri</title><style>${PAGE_STYLE}</style></head><body>
<header><h1>Rüya Defteri</h1>${ORNAMENT}<p class="label">${formatDate(turkeyDay(now))} günkü hâliyle</p>
<nav>${chapters.map(({ name, title }) => markup`<a href="#${name}">${title}</a>`)}</nav></header><main>\n`
    .html;
  for (const { name, title, read, show } of chapters) {
    yield markup`<section id="${name}"><h2>${title}</h2>\n`.html;
    for await (const items of read(db, userId)) yield markup`${items.map(show)}`.html;
    yield '</section>\n';
  }
  yield markup`</main><footer>${ORNAMENT}<p>${DISCLAIMER}</p></footer></body></html>\n`.html;
}
