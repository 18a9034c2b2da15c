import { requireNativeModule } from 'expo';
import type { NativeModules } from './native-modules';

export function getNativeModule<Name extends keyof NativeModules>(name: Name): NativeModules[Name] {
  return requireNativeModule<NativeModules[Name]>(name);
}
