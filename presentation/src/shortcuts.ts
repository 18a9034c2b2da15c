export interface Shortcut {
  action: string;
  /** Alternatives; each lists the keys or buttons that are pressed together. */
  combinations: string[][];
}

/** What the PC's mouse and keyboard do while the pointer is on a phone. */
export const PHONE_SHORTCUTS: Shortcut[] = [
  { action: 'Back', combinations: [['Esc'], ['Back button']] },
  { action: 'Home', combinations: [['Alt', 'Home'], ['Middle click']] },
  { action: 'Long press', combinations: [['Right click']] },
  { action: 'Paste from the PC', combinations: [['Ctrl', 'V']] },
  { action: 'Copy to the PC', combinations: [['Ctrl', 'C']] },
  { action: 'Return to the PC', combinations: [['Ctrl', 'Alt', 'Backspace']] },
  { action: 'Pause or resume sharing', combinations: [['Ctrl', 'Alt', 'P']] },
];
