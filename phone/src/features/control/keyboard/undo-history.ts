import type { TextState } from './text-state';

const MAX_UNDO_STEPS = 50;

interface Edit {
  before: TextState;
  after: TextState;
}

/** Undo and redo of consecutive edits. A step applies only while the field still holds the text that it left. */
export class UndoHistory {
  private undoEdits: Edit[] = [];
  private redoEdits: Edit[] = [];
  private isInWord = false;

  /** `typedText` is given for typing, which is undone one word at a time. */
  recordEdit(before: TextState, after: TextState, typedText?: string): void {
    if (before.text === after.text) return;
    const lastEdit = this.undoEdits.at(-1);
    if (lastEdit?.after.text !== before.text) this.clear();
    const isAtLastCaret = lastEdit?.after.caret === before.caret && before.anchor === before.caret;
    if (lastEdit && this.isInWord && isAtLastCaret && typedText !== undefined) lastEdit.after = after;
    else this.undoEdits = [...this.undoEdits.slice(1 - MAX_UNDO_STEPS), { before, after }];
    this.redoEdits = [];
    this.isInWord = typedText !== undefined && /\S$/.test(typedText);
  }

  undoEdit(current: TextState): TextState {
    const edit = this.undoEdits.at(-1);
    if (edit?.after.text !== current.text) return current;
    this.undoEdits.pop();
    this.redoEdits.push(edit);
    this.isInWord = false;
    return edit.before;
  }

  redoEdit(current: TextState): TextState {
    const edit = this.redoEdits.at(-1);
    if (edit?.before.text !== current.text) return current;
    this.redoEdits.pop();
    this.undoEdits.push(edit);
    return edit.after;
  }

  clear(): void {
    this.undoEdits = [];
    this.redoEdits = [];
    this.isInWord = false;
  }
}
