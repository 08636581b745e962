import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call before rendering. Returns a press of Android's back button: the newest listener is asked first. */
export function fitBackButton(): () => Promise<void> {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].reverse().some((listener) => listener({} as never)));
}
