.icon,
.drawing {
  flex: none;
  max-width: 100%;
}
.icon-badge {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-field);
  & > .icon {
    color: var(--accent);
  }
}

.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: 40px;
  height: 40px;
  border-radius: var(--radius-full);
  font: var(--font-action);
  white-space: nowrap;
  transition: box-shadow var(--duration-feedback);
  &:hover {
    box-shadow: inset 0 0 0 40px color-mix(in srgb, currentColor 8%, transparent);
  }
  &:active {
    box-shadow: inset 0 0 0 40px color-mix(in srgb, currentColor 16%, transparent);
  }
}
.icon-button {
  color: var(--onSurfaceVariant);
}
.button {
  padding-inline: 20px;
  &.filled {
    background: var(--primary);
    color: var(--onPrimary);
  }
  &.tonal {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
  &.outlined {
    border: 1px solid var(--outline);
    color: var(--primary);
  }
  &.text {
    padding-inline: var(--space-md);
    color: var(--primary);
  }
  &.destructive {
    background: var(--error);
    color: var(--onError);
  }
  &:disabled {
    background: var(--surfaceContainerHigh);
    color: var(--outline);
    pointer-events: none;
  }
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-chip);
  font: var(--font-label);
  &::before {
    flex: none;
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--accent);
    content: '';
  }
}
.banner {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
  & > .icon {
    color: var(--accent);
  }
  & .outlined,
  & .text {
    border-color: currentColor;
    color: inherit;
  }
}
.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  text-align: center;
  & .drawing,
  & .actions {
    margin-block: var(--space-sm);
  }
  & p {
    max-width: 360px;
  }
}
.facts {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--space-xs) var(--space-lg);
  & dt {
    color: var(--onSurfaceVariant);
    white-space: nowrap;
  }
  & dd {
    text-align: end;
  }
}

dialog {
  flex-direction: column;
  gap: var(--space-lg);
  width: 400px;
  margin: auto;
  padding: var(--space-xl);
  border: 0;
  border-radius: var(--radius-sheet);
  background: light-dark(var(--surface), var(--surfaceContainer));
  color: inherit;
  box-shadow: 0 8px 32px #0004;
  outline: none;
  &[open] {
    display: flex;
  }
  &.wide {
    width: 540px;
  }
  &::backdrop {
    background: var(--scrim);
  }
  & li > .icon {
    color: var(--primary);
  }
}

.snackbar-area {
  position: fixed;
  right: 0;
  bottom: var(--space-xl);
  left: 88px;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.snackbar {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-width: 280px;
  max-width: 560px;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border-radius: var(--radius-field);
  background: var(--inverseSurface);
  color: var(--inverseOnSurface);
  box-shadow: 0 4px 16px #0004;
  pointer-events: auto;
  & .icon-button {
    color: inherit;
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
  border: 0;
  & > label,
  & > legend,
  & > p {
    font: var(--font-label);
  }
  & > legend {
    margin-bottom: var(--space-xs);
  }
}
.field > input,
textarea,
select {
  min-height: 40px;
  padding: 9px var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-field);
  background: var(--surface);
  color: var(--onSurface);
  &:focus-visible {
    outline-offset: -1px;
  }
  &[aria-invalid='true'] {
    border-color: var(--error);
    outline-color: var(--error);
  }
  &:disabled {
    border-color: var(--outlineVariant);
    background: none;
    color: var(--onSurfaceVariant);
  }
  &::placeholder {
    color: var(--onSurfaceVariant);
  }
}
select {
  max-width: 260px;
  text-overflow: ellipsis;
}
.segments {
  display: flex;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: var(--radius-full);
  & label {
    position: relative;
    flex: auto;
    padding: 9px var(--space-xs);
    font: var(--font-action);
    text-align: center;
  }
  & label + label {
    border-left: 1px solid var(--outline);
  }
  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  & label:has(:checked) {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }
}
progress {
  display: block;
  width: 100%;
  height: 6px;
  margin-block: var(--space-xs);
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--outlineVariant);
  appearance: none;
  &::-webkit-progress-bar {
    background: var(--outlineVariant);
  }
  &::-webkit-progress-value {
    border-radius: 3px;
    background: var(--primary);
    transition: width var(--duration-progress);
  }
  &::-moz-progress-bar {
    background: var(--primary);
  }
}
