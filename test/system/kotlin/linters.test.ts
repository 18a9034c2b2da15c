import { runTool, TOOL_TIMEOUT_MS } from './support/kotlin-tools';

jest.setTimeout(TOOL_TIMEOUT_MS);

test('every Kotlin file passes ktlint', async () => {
  const patterns = ['phone/modules/*/android/src/**/*.kt', 'test/system/kotlin/**/*.kt'];
  await expect(runTool('ktlint', ['--relative', ...patterns])).resolves.toBeUndefined();
});

test('the GitHub Actions workflows pass actionlint', async () => {
  await expect(runTool('actionlint', [])).resolves.toBeUndefined();
});
