import koffi from 'koffi';
import { UnsupportedDesktopError } from '../companion-platform';

export type Pointer = bigint;
export type NativeFunction<Result> = (...nativeArguments: (number | Pointer | string | object | null)[]) => Result;
type NativeType = Parameters<typeof koffi.inout>[0];
/** A C prototype, or its parts where it needs a struct. */
type Prototype = string | [name: string, result: NativeType, parameters: NativeType[]];
export type BindFunction = <Result = void>(prototype: Prototype) => NativeFunction<Result>;

/** Loads a shared library, and returns the function that binds its C prototypes. `packageName` is Debian's. */
export function loadLibrary(fileName: string, packageName: string): BindFunction {
  try {
    const library = koffi.load(fileName);
    return (prototype) => (typeof prototype === 'string' ? library.func(prototype) : library.func(...prototype));
  } catch (cause) {
    const advice = `On Debian and Ubuntu, install the package ${packageName}.`;
    throw new UnsupportedDesktopError(`The system library ${fileName} is missing. ${advice}`, { cause });
  }
}

/** Returns a function that calls `createValue` on its first call only. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
