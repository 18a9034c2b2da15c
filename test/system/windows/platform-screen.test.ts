import { START_TIMEOUT_MS, startWindowsDesktop, type ScreenHost, type WindowsDesktop } from './support/windows-desktop';

const CAPTURE_BOUNDS = { x: 100, y: 100, width: 200, height: 100 };

let desktop: WindowsDesktop;
let host: ScreenHost;

beforeAll(async () => {
  desktop = await startWindowsDesktop();
  host = await desktop.startScreenHost();
}, START_TIMEOUT_MS);
afterAll(() => desktop.stop());

test('GDI capture keeps its pixel format when the pointer enters the captured area', async () => {
  await desktop.driver.warpPointer({ x: 600, y: 600 });
  await host.openGdiGrabber(CAPTURE_BOUNDS);
  const firstImage = await host.readChangedImage();

  await desktop.driver.warpPointer({ x: 150, y: 150 });

  expect(await host.readChangedImage()).toEqual(firstImage);
});
