import { requireOptionalNativeModule } from 'expo';
import { TurboModuleRegistry } from 'react-native';

/** Whether this build has the native module of that name. */
export const isLinked = (name: string): boolean =>
  Boolean(requireOptionalNativeModule(name) ?? TurboModuleRegistry.get(name));
