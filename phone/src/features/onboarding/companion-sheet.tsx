import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/overlay';
import { StepList } from '../../ui/step-list';
import { Text } from '../../ui/text';

const STEPS = [
  'On the PC, install Node.js from nodejs.org.',
  'Copy the Pc Mouse Control folder to the PC, and open Command Prompt in it.',
  'Run “npm ci”, then “npm start”.',
  'If Windows asks, allow access on private networks. A window opens with your pairing code.',
];

export function CompanionSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  return (
    <Sheet title="Get the PC app" onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">
        It is part of the Pc Mouse Control project folder, from the same place as this app, and runs on Windows and
        Linux.
      </Text>
      <StepList steps={STEPS} />
      <Button variant="tonal" label="Got it" onPress={onDismiss} />
    </Sheet>
  );
}
