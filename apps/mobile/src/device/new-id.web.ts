import { v4 } from 'uuid';

/** A page served over plain HTTP, as on a home network, has no `crypto.randomUUID`. */
export const newId = (): string => v4();
