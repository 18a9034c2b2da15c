import { createNanoEvents } from 'nanoevents';
import type { NativeModules } from '../../phone/src/platform/android/native-modules';

/** Returns a native module that has only `functions`, and the function that emits its events. */
export function stubNativeModule<Name extends keyof NativeModules>(functions: Partial<NativeModules[Name]>) {
  const events = createNanoEvents();
  const native = { ...functions, addListener: events.on.bind(events) } as unknown as NativeModules[Name];
  return { native, emit: (name: string, body?: unknown) => events.emit(name, body) };
}
