.transfers {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  min-height: 480px;
}
.drop-zone {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding: 20px;
  border: 2px dashed var(--outlineVariant);
  border-radius: var(--radius-sheet);
  transition: background var(--duration-feedback);
  &.active {
    border-color: var(--primary);
    background: var(--primaryContainer);
  }
}
.composer textarea {
  flex: 1;
  max-height: 100px;
  resize: none;
  field-sizing: content;
}
.transfer-list {
  flex: 1 1 0;
  overflow-y: auto;
  & > div {
    position: relative;
  }
  & [data-index] {
    position: absolute;
    width: 100%;
    padding-bottom: var(--space-xs);
  }
}
.transfer {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 64px;
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--surfaceContainer);
  & .icon-badge {
    margin-right: var(--space-md);
  }
  & .direction {
    position: absolute;
    right: -6px;
    bottom: -6px;
    display: grid;
    place-items: center;
    width: 20px;
    height: 20px;
    border: 2px solid var(--surfaceContainer);
    border-radius: 50%;
    background: var(--accent);
    color: var(--surface);
  }
  & .file-name {
    display: flex;
    white-space: pre;
    & span {
      white-space: pre;
    }
  }
}
.total-progress {
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
  & progress::-webkit-progress-bar {
    background: var(--surface);
  }
}
