export { JournalLayout as default } from '@/features/shell/guards';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
