import { formatApprovalCountdown } from '@pc-mouse-control/presentation/companion-prompt-text';
import { listMonitors } from '../monitors';
import { Popup, type PopupOptions } from './popup';
import { ALLOW_BUTTON_ID, COUNTDOWN_LABEL_ID, layOutApproval, layOutIndicator, layOutNotice } from './popup-layouts';

/** The main thread numbers its prompts from 1. A new notice replaces the previous one. */
const NOTICE_ID = 0;
const NOTICE_DURATION_MS = 6_000;
const COUNTDOWN_INTERVAL_MS = 250;
const SCREEN_MARGIN_PX = 12;

interface OpenPrompt {
  options: PopupOptions;
  popup: Popup;
  /** The row of a sharing indicator. */
  rowIndex?: number;
}

function createPopup(options: PopupOptions): Popup {
  const monitor = listMonitors().find(({ isPrimary }) => isPrimary);
  if (monitor === undefined) throw new Error('there is no primary monitor to show a popup on');
  return new Popup(options, monitor);
}

/** The approval dialogs, sharing indicators and notice that are on the primary monitor. */
export class PromptWindows {
  private readonly prompts = new Map<number, OpenPrompt>();

  constructor(private readonly reportAnswer: (promptId: number, isAllowed: boolean) => void) {}

  showApproval(promptId: number, deviceName: string, timeoutMs: number): void {
    const deadlineMs = performance.now() + timeoutMs;
    let countdownText = formatApprovalCountdown(timeoutMs);
    const updateCountdown = (): void => {
      const remainingMs = deadlineMs - performance.now();
      if (remainingMs <= 0) return this.reportAnswer(promptId, false);
      if (formatApprovalCountdown(remainingMs) === countdownText) return;
      countdownText = formatApprovalCountdown(remainingMs);
      this.prompts.get(promptId)?.popup.setLabelText(COUNTDOWN_LABEL_ID, countdownText);
    };
    this.openPrompt(promptId, {
      takesFocus: true,
      createLayout: (measureText) => layOutApproval(deviceName, countdownText, measureText),
      getPosition: (size, area) => ({
        x: area.x + (area.width - size.width) / 2,
        y: area.y + (area.height - size.height) / 3,
      }),
      handleButton: (buttonId) => this.reportAnswer(promptId, buttonId === ALLOW_BUTTON_ID),
      timer: { intervalMs: COUNTDOWN_INTERVAL_MS, handleTick: updateCountdown },
    });
  }

  showIndicator(promptId: number, deviceName: string): void {
    const usedRows = new Set([...this.prompts.values()].map((prompt) => prompt.rowIndex));
    let rowIndex = 0;
    while (usedRows.has(rowIndex)) rowIndex++;
    const options: PopupOptions = {
      takesFocus: false,
      createLayout: (measureText) => layOutIndicator(deviceName, measureText),
      getPosition: (size, area) => ({
        x: area.x + (area.width - size.width) / 2,
        y: area.y + SCREEN_MARGIN_PX + rowIndex * (size.height + SCREEN_MARGIN_PX),
      }),
      handleButton: () => this.reportAnswer(promptId, false),
    };
    this.openPrompt(promptId, options, rowIndex);
  }

  showNotice(text: string): void {
    const closeNotice = (): void => this.closePrompt(NOTICE_ID);
    this.openPrompt(NOTICE_ID, {
      takesFocus: false,
      createLayout: (measureText) => layOutNotice(text, measureText),
      getPosition: (size, area) => ({
        x: area.x + area.width - size.width - SCREEN_MARGIN_PX,
        y: area.y + area.height - size.height - SCREEN_MARGIN_PX,
      }),
      handleButton: closeNotice,
      timer: { intervalMs: NOTICE_DURATION_MS, handleTick: closeNotice },
    });
  }

  closePrompt(promptId: number): void {
    this.prompts.get(promptId)?.popup.destroy();
    this.prompts.delete(promptId);
  }

  closeAll(): void {
    for (const promptId of [...this.prompts.keys()]) this.closePrompt(promptId);
  }

  /** Recreates the prompts for the current monitors, so that none is left off the screen or at the wrong scale. */
  reopenAll(): void {
    if (listMonitors().length === 0) return;
    for (const [promptId, { options, rowIndex }] of [...this.prompts]) this.openPrompt(promptId, options, rowIndex);
  }

  /** Returns whether a dialog consumed `message`. */
  handleDialogMessage(message: Buffer): boolean {
    return [...this.prompts.values()].some(({ popup }) => popup.handleDialogMessage(message));
  }

  private openPrompt(promptId: number, options: PopupOptions, rowIndex?: number): void {
    this.closePrompt(promptId);
    this.prompts.set(promptId, { options, rowIndex, popup: createPopup(options) });
  }
}
