export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export const later = (clock: Clock, ms: number): Date => new Date(clock().getTime() + ms);
