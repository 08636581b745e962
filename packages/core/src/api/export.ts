import type { PlainDate } from '../calendar';

export const exportFileName = (day: PlainDate): string => `ruya-defteri-${day}.zip`;
