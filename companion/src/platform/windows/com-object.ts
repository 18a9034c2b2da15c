import koffi, { type TypeObject } from 'koffi';

export interface ComMethod {
  name: string;
  /** The position in the interface's virtual table, counting inherited methods. */
  index: number;
  prototype: TypeObject;
}

/** Declares a method that returns an `HRESULT`. `parameterTypes` excludes the `this` pointer. */
export function declareComMethod(name: string, index: number, parameterTypes: string[]): ComMethod {
  return { name, index, prototype: koffi.proto('__stdcall', null, 'int32', ['void *', ...parameterTypes]) };
}

const RELEASE = declareComMethod('IUnknown::Release', 2, []);

/** Returns the 16 bytes of a `GUID`, whose first three fields are little-endian. */
export function encodeGuid(text: string): Buffer {
  const fields = text.split('-').map((field) => Buffer.from(field, 'hex'));
  return Buffer.concat(fields.map((field, index) => (index < 3 ? field.reverse() : field)));
}

export function checkHresult(result: number, functionName: string): void {
  if (result < 0) throw new Error(`${functionName} failed with HRESULT 0x${(result >>> 0).toString(16)}`);
}

/** Returns the pointer that `callFunction` writes to its output parameter. */
export function readOutputPointer(callFunction: (output: Buffer) => void): bigint {
  const output = Buffer.alloc(koffi.sizeof('void *'));
  callFunction(output);
  return koffi.decode(output, 'void *');
}

/** One reference to a COM interface. */
export class ComObject {
  constructor(private readonly pointer: bigint) {}

  /** Returns the `HRESULT`. */
  private callUnchecked({ index, prototype }: ComMethod, ...methodArguments: unknown[]): number {
    const virtualTable: bigint = koffi.decode(this.pointer, 'void *');
    const address: bigint = koffi.decode(virtualTable, index * koffi.sizeof('void *'), 'void *');
    return koffi.call(address, prototype, this.pointer, ...methodArguments);
  }

  callMethod(method: ComMethod, ...methodArguments: unknown[]): void {
    checkHresult(this.callUnchecked(method, ...methodArguments), method.name);
  }

  /** Calls a method whose last parameter receives an interface. The caller releases it. */
  getObject(method: ComMethod, ...methodArguments: unknown[]): ComObject {
    return new ComObject(readOutputPointer((output) => this.callMethod(method, ...methodArguments, output)));
  }

  release(): void {
    this.callUnchecked(RELEASE);
  }
}
