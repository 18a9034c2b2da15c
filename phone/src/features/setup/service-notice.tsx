import { mdiCheck, mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { FactCard } from '../../ui/fact-card';

const USES = [
  'Draws the cursor and performs your clicks, drags, scrolling, Back and Home.',
  'Reads the type of the focused field when you type or paste from the PC. Before Android 13 it also reads that field’s text, only to edit it.',
  'Reads the selected text when you press Ctrl+C or Ctrl+X, and sends it to your PC’s clipboard. Passwords are never sent.',
];

const EXCLUSIONS = [
  'It is not used to collect personal data or for advertising.',
  'It reads no other text on your screen, and never stores what you type.',
];

/** The disclosure of what the accessibility service reads, and when. */
export function ServiceNotice(): ReactNode {
  return (
    <>
      <FactCard title="What the service does" icon={mdiCheck} iconColor="success" facts={USES} />
      <FactCard title="What it never does" icon={mdiClose} iconColor="error" facts={EXCLUSIONS} />
    </>
  );
}
