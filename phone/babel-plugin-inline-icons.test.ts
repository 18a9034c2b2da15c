import { transformSync } from '@babel/core';
import { mdiMonitor } from '@mdi/js';

function transformCode(code) {
  return transformSync(code, { configFile: false, plugins: [require.resolve('./babel-plugin-inline-icons')] }).code;
}

test('an icon import becomes its path', () => {
  expect(transformCode("import { mdiMonitor as icon } from '@mdi/js';")).toBe(`const icon = "${mdiMonitor}";`);
});

test('an import of all icons is an error', () => {
  expect(() => transformCode("import * as icons from '@mdi/js';")).toThrow('icons is not a named export');
});
