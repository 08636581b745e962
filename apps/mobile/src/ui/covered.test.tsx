import { render, screen } from '@testing-library/react-native';
import { Platform, Text, View } from 'react-native';
import { CoveredModal } from './covered';

const modal = (name: string) => (
  <View>
    <CoveredModal key={name}>
      <Text>{name}</Text>
    </CoveredModal>
  </View>
);

test('on iOS a modal that takes the place of another waits until that one has gone', async () => {
  render(modal('first'));
  expect(screen.getByText('first')).toBeOnTheScreen();
  screen.rerender(modal('second'));
  expect(screen.queryByText('second') === null).toBe(Platform.OS === 'ios');
  expect(await screen.findByText('second')).toBeOnTheScreen();
});
