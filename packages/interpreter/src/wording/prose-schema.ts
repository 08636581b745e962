import * as z from 'zod';
import { wordingFault } from './wording-fault';

/** A text of a content file that people read. */
export const proseSchema = z
  .string()
  .trim()
  .min(1, 'is empty')
  .check(({ value, issues }) => {
    const fault = wordingFault(value);
    if (fault) issues.push({ code: 'custom', input: value, message: fault });
  });
