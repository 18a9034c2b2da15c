import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { CaretKey, KeyPress } from './key-command';

/** Longer than any real grapheme; bounds the work for one key in a long text. */
const GRAPHEME_WINDOW_LENGTH = 256;
const WORD_CHARACTER = /[\p{L}\p{N}_'’]/u;

/** A field's text and selection, in UTF-16 units. The selection runs from `anchor` to `caret`, in either direction. */
export interface TextState {
  text: string;
  anchor: number;
  caret: number;
}

export function getSelectionRange({ anchor, caret }: TextState): [start: number, end: number] {
  return [Math.min(anchor, caret), Math.max(anchor, caret)];
}

export function replaceSelection(state: TextState, replacement: string): TextState {
  const [start, end] = getSelectionRange(state);
  const caret = start + replacement.length;
  return { text: state.text.slice(0, start) + replacement + state.text.slice(end), anchor: caret, caret };
}

/** Returns the graphemes on one side of `index`, nearest first. */
function listGraphemes(text: string, index: number, isForward: boolean): string[] {
  return isForward
    ? [...splitGraphemes(text.slice(index, index + GRAPHEME_WINDOW_LENGTH))]
    : [...splitGraphemes(text.slice(Math.max(0, index - GRAPHEME_WINDOW_LENGTH), index))].reverse();
}

/** Returns the index one grapheme from `index` or, for a word, past any separators and the word after them. */
function findBoundary(text: string, index: number, isForward: boolean, isByWord: boolean): number {
  let distance = 0;
  let isInWord = false;
  for (const grapheme of listGraphemes(text, index, isForward)) {
    const isWordCharacter = WORD_CHARACTER.test(grapheme);
    if (isInWord && !isWordCharacter) break;
    isInWord = isWordCharacter;
    distance += grapheme.length;
    if (!isByWord) break;
  }
  return isForward ? index + distance : index - distance;
}

function findLineStart(text: string, index: number): number {
  return index === 0 ? 0 : text.lastIndexOf('\n', index - 1) + 1;
}

function findLineEnd(text: string, index: number): number {
  const lineFeedIndex = text.indexOf('\n', index);
  if (lineFeedIndex === -1) return text.length;
  return lineFeedIndex > index && text[lineFeedIndex - 1] === '\r' ? lineFeedIndex - 1 : lineFeedIndex;
}

/** Returns the index at the same column of the adjacent line, or the end of the text when there is none. */
function findAdjacentLineIndex(text: string, index: number, isForward: boolean): number {
  const lineStart = findLineStart(text, index);
  const lineFeedIndex = isForward ? text.indexOf('\n', index) : lineStart - 1;
  if (lineFeedIndex === -1) return isForward ? text.length : 0;
  const targetStart = isForward ? lineFeedIndex + 1 : findLineStart(text, lineFeedIndex);
  const column = [...splitGraphemes(text.slice(lineStart, index))].length;
  const targetGraphemes = [...splitGraphemes(text.slice(targetStart, findLineEnd(text, targetStart)))];
  return targetStart + targetGraphemes.slice(0, column).join('').length;
}

function findCaretTarget(state: TextState, key: CaretKey, { hasShift, hasCtrl }: KeyPress): number {
  const { text, anchor, caret } = state;
  switch (key) {
    case 'ArrowLeft':
    case 'ArrowRight':
      if (anchor !== caret && !hasShift && !hasCtrl) return getSelectionRange(state)[key === 'ArrowLeft' ? 0 : 1];
      return findBoundary(text, caret, key === 'ArrowRight', hasCtrl);
    case 'ArrowUp':
    case 'ArrowDown':
      return findAdjacentLineIndex(text, caret, key === 'ArrowDown');
    case 'Home':
      return hasCtrl ? 0 : findLineStart(text, caret);
    case 'End':
      return hasCtrl ? text.length : findLineEnd(text, caret);
    case 'PageUp':
      return 0;
    case 'PageDown':
      return text.length;
  }
}

/** Applies a key as a desktop text field does. Tab changes nothing. */
export function applyKeyPress(state: TextState, press: KeyPress): TextState {
  const { key } = press;
  if (key === 'Tab') return state;
  if (key === 'Enter') return replaceSelection(state, '\n');
  if (key === 'Backspace' || key === 'Delete') {
    if (state.anchor !== state.caret) return replaceSelection(state, '');
    return replaceSelection(
      { ...state, caret: findBoundary(state.text, state.caret, key === 'Delete', press.hasCtrl) },
      '',
    );
  }
  const caret = findCaretTarget(state, key, press);
  return { text: state.text, anchor: press.hasShift ? state.anchor : caret, caret };
}
