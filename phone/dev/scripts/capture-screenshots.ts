import path from 'node:path';
import { parseArgs } from 'node:util';
import { captureWindowScreenshots } from '../../../companion/dev/screenshots/capture-window';
import { capturePhoneScreenshots } from './capture-phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** Usage: `npm run screenshots -- [--layouts] [PATTERN]`. `PATTERN` selects phone scenarios by name, or `companion`. */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { layouts: { type: 'boolean', default: false } },
  });
  const [pattern = ''] = positionals;
  if (pattern !== 'companion') {
    await capturePhoneScreenshots({
      outputDirectory: path.join(OUTPUT_DIRECTORY, 'phone'),
      namePattern: new RegExp(pattern),
      includesLayouts: values.layouts,
    });
  }
  if (pattern === '' || pattern === 'companion')
    await captureWindowScreenshots(path.join(OUTPUT_DIRECTORY, 'companion'));
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots();
