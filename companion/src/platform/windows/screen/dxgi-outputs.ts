import type { Rectangle } from '@pc-mouse-control/protocol/geometry';
import koffi from 'koffi';
import { isDeepStrictEqual } from 'node:util';
import { checkHresult, ComObject, declareComMethod, encodeGuid, readOutputPointer } from '../com-object';
import { convertRect } from '../win32';

const DXGI_OUTPUT_DESC = koffi.struct({
  deviceName: koffi.array('char16', 32),
  desktopCoordinates: 'RECT',
  attachedToDesktop: 'int32',
  rotation: 'int32',
  monitor: 'void *',
});

const IID_DXGI_FACTORY_1 = encodeGuid('770AAE78-F26F-4DBA-A829-253C83D1B387');
// IUnknown has three methods and IDXGIObject four more.
const ENUM_ADAPTERS = declareComMethod('IDXGIFactory::EnumAdapters', 7, ['uint32', 'void *']);
const ENUM_OUTPUTS = declareComMethod('IDXGIAdapter::EnumOutputs', 7, ['uint32', 'void *']);
const GET_DESC = declareComMethod('IDXGIOutput::GetDesc', 7, ['void *']);
const DXGI_MODE_ROTATION_IDENTITY = 1;

function isUnrotatedAt(output: ComObject, bounds: Rectangle): boolean {
  const description = Buffer.alloc(koffi.sizeof(DXGI_OUTPUT_DESC));
  output.callMethod(GET_DESC, description);
  const { desktopCoordinates, rotation } = koffi.decode(description, DXGI_OUTPUT_DESC);
  return isDeepStrictEqual(convertRect(desktopCoordinates), bounds) && rotation <= DXGI_MODE_ROTATION_IDENTITY;
}

/**
 * Returns the index of the default adapter's output that shows `bounds`. Throws if the monitor is on another adapter,
 * or is rotated, since Desktop Duplication delivers unrotated images.
 */
export function getOutputIndex(bounds: Rectangle): number {
  const createFactory = koffi
    .load('dxgi.dll')
    .func('int32 __stdcall CreateDXGIFactory1(void *interfaceId, void *factory)');
  const factory = new ComObject(
    readOutputPointer((output) => checkHresult(createFactory(IID_DXGI_FACTORY_1, output), 'CreateDXGIFactory1')),
  );
  let adapter: ComObject | undefined;
  try {
    adapter = factory.getObject(ENUM_ADAPTERS, 0);
    // EnumOutputs fails with DXGI_ERROR_NOT_FOUND after the last output.
    for (let index = 0; ; index++) {
      const output = adapter.getObject(ENUM_OUTPUTS, index);
      const isMatch = isUnrotatedAt(output, bounds);
      output.release();
      if (isMatch) return index;
    }
  } finally {
    adapter?.release();
    factory.release();
  }
}
