import { fireEvent, screen } from '@testing-library/react-native';
import * as z from 'zod';
import { usePagedList } from '@/api';
import { renderSignedIn, serve } from '@/testing/app';
import { PagedList, Text } from '.';

jest.mock('expo-router', () => ({ router: {} }));

const pageSchema = z.object({ items: z.array(z.string()), nextCursor: z.string().nullable() });

function Stars() {
  const pages = usePagedList(['stars'], '/stars', pageSchema);
  const renderItem = ({ item }) => <Text>{item}</Text>;
  return <PagedList pages={pages} rows={pages.data} renderItem={renderItem} empty={<Text>Gök boş</Text>} />;
}

test('a list is called empty only once the server has said so', async () => {
  serve({});
  await renderSignedIn(<Stars />);
  const again = await screen.findByRole('button', { name: 'Tekrar dene' });
  expect(screen.queryByText('Gök boş')).toBeNull();
  serve({ 'GET /stars': () => ({ items: [], nextCursor: null }) });
  fireEvent.press(again);
  expect(await screen.findByText('Gök boş')).toBeOnTheScreen();
});
