import { act, screen, waitFor } from '@testing-library/react-native';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { Text } from 'react-native';
import { currentSession } from '@/api';
import { DREAM, renderSignedIn, serve } from '@/testing/app';
import { showDream, useArchive, useDream } from './queries';

const shown = atom(null);
const Shown = () => useAtomValue(shown);
const show = (ui) => act(async () => getDefaultStore().set(shown, ui));
const Archive = (filter) => <Text>{`Listed: ${useArchive(filter).data?.map(({ status }) => status)}`}</Text>;
const Opened = () => <Text>{`Opened: ${useDream(DREAM.id).data?.status}`}</Text>;
const page = (...items) => ({ items, nextCursor: null });

beforeEach(() => getDefaultStore().set(shown, null));

test('a list that was out of sight when a dream changed is fetched again when she returns to it', async () => {
  const favorite = { ...DREAM, favorite: true };
  serve({ 'POST /dreams/search': () => page() });
  await renderSignedIn(<Shown />);
  await show(<Archive favorite />);
  await screen.findByText('Listed:');

  await show(null);
  serve({ 'POST /dreams/search': () => page(favorite) });
  showDream(currentSession().cache.client, favorite);
  await show(<Opened />);
  await show(<Archive favorite />);
  expect(await screen.findByText('Listed: ready')).toBeOnTheScreen();
});

test('a dream that she left pending, and then saw ready in the archive, opens ready offline', async () => {
  await renderSignedIn(<Shown />);
  showDream(currentSession().cache.client, { ...DREAM, status: 'pending' });
  serve({ 'POST /dreams/search': () => page(DREAM) });
  await show(<Archive />);
  await screen.findByText('Listed: ready');

  serve({});
  await show(<Opened />);
  await waitFor(() => expect(screen.getByText('Opened: ready')).toBeOnTheScreen());
});
