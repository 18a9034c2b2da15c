import type { Prompts } from '../shell';
import type { UiThread } from './ui/ui-thread';

/** A prompt that cannot be shown, or whose thread ends, counts as Deny or Stop: nothing is shared unnoticed. */
export class WindowsPrompts implements Prompts {
  private readonly answerHandlers = new Map<number, (isAllowed: boolean) => void>();
  private nextPromptId = 1;

  constructor(private readonly uiThread: UiThread) {
    uiThread.events.on('promptAnswer', (promptId, isAllowed) => this.answerPrompt(promptId, isAllowed));
    uiThread.events.on('exit', () => {
      for (const promptId of [...this.answerHandlers.keys()]) this.answerPrompt(promptId, false);
    });
  }

  requestViewApproval(deviceName: string, timeoutMs: number, signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) return Promise.resolve(false);
    return new Promise((resolve) => {
      const denyRequest = (): void => this.answerPrompt(promptId, false);
      const promptId = this.openPrompt(
        (id) => this.uiThread.call('showApproval', id, deviceName, timeoutMs),
        (isAllowed) => {
          signal.removeEventListener('abort', denyRequest);
          resolve(isAllowed);
        },
      );
      signal.addEventListener('abort', denyRequest);
    });
  }

  showSharingIndicator(deviceName: string, onStop: () => void): () => void {
    const promptId = this.openPrompt((id) => this.uiThread.call('showIndicator', id, deviceName), onStop);
    return () => this.closePrompt(promptId);
  }

  showNotice(text: string): void {
    this.uiThread.send('showNotice', text);
  }

  private openPrompt(showPrompt: (id: number) => Promise<void>, handleAnswer: (isAllowed: boolean) => void): number {
    const promptId = this.nextPromptId++;
    this.answerHandlers.set(promptId, handleAnswer);
    showPrompt(promptId).catch((error: unknown) => {
      console.error('A prompt could not be shown:', error);
      this.answerPrompt(promptId, false);
    });
    return promptId;
  }

  private answerPrompt(promptId: number, isAllowed: boolean): void {
    const handleAnswer = this.answerHandlers.get(promptId);
    this.closePrompt(promptId);
    handleAnswer?.(isAllowed);
  }

  private closePrompt(promptId: number): void {
    if (this.answerHandlers.delete(promptId)) this.uiThread.send('closePrompt', promptId);
  }
}
