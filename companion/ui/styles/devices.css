.first-run {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 340px);
  align-items: center;
  gap: var(--space-xxl);
  width: 100%;
  max-width: 760px;
  margin: auto;
  padding: var(--space-xxl);
  border-radius: var(--radius-sheet);
  background: var(--surfaceContainer);
}
.steps {
  display: grid;
  gap: var(--space-sm);
  counter-reset: step;
  color: var(--onSurfaceVariant);
  & li {
    display: flex;
    align-items: baseline;
    gap: var(--space-md);
    counter-increment: step;
  }
  & li::before {
    flex: none;
    width: 24px;
    padding-block: var(--space-xs);
    border-radius: 50%;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    font: var(--font-label);
    text-align: center;
    content: counter(step);
  }
}
.pairing-card {
  display: grid;
  gap: var(--space-lg);
  & .facts {
    padding-inline: var(--space-sm);
  }
}
.code-panel {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-lg) var(--space-lg);
  border-radius: var(--radius-sheet);
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
  & .line {
    gap: var(--space-sm);
    min-height: 40px;
  }
  & .code {
    font: var(--font-code);
    font-variant-numeric: tabular-nums;
    letter-spacing: 4px;
    user-select: all;
  }
  & .lockout {
    min-height: 52px;
    font: var(--font-rowTitle);
  }
}
.ring {
  rotate: -90deg;
  fill: none;
  stroke: var(--primary);
  stroke-width: 3;
  & circle:first-child {
    opacity: 0.25;
  }
}

.desk {
  display: grid;
  flex: 1;
  grid-template: minmax(340px, 1fr) / minmax(0, 1fr) 280px;
  gap: var(--space-lg);
  min-height: 340px;
}
.layout-editor {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: var(--radius-sheet);
  background: var(--surfaceContainer);
  & > p {
    padding: var(--space-md);
    font: var(--font-label);
    text-align: center;
  }
}
.canvas {
  position: relative;
  flex: 1;
  background: radial-gradient(var(--outlineVariant) 1px, transparent 1.5px) center / 16px 16px;
  user-select: none;
}
.monitor {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: var(--space-xs);
  overflow: hidden;
  border: 3px solid var(--deviceFrame);
  border-radius: var(--radius-chip);
  background: var(--deviceScreen);
  color: var(--onSurfaceVariant);
  font: var(--font-label);
  & strong {
    flex: none;
    color: var(--onSurface);
    font: var(--font-action);
  }
}
.zone {
  position: absolute;
  border-radius: 3px;
  background: var(--primary);
  outline: 2px solid var(--surfaceContainer);
  translate: -50% -50%;
  &.offline {
    background: var(--outline);
  }
  &.controlling {
    background: var(--activeEdge);
  }
}
.device-tile {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  padding: var(--space-xs);
  border: 2px solid transparent;
  border-radius: 18%;
  background: var(--surface);
  font: var(--font-label);
  cursor: grab;
  translate: -50% -50%;
  transition:
    left var(--duration-transition),
    top var(--duration-transition);
  touch-action: none;
  & span {
    flex: none;
  }
  &.offline {
    border: 2px dashed var(--outline);
    & .drawing {
      opacity: 0.45;
    }
  }
  &[aria-pressed='true'] {
    border-color: var(--primary);
  }
  &.controlling {
    border-color: var(--activeEdge);
  }
  &.dragged {
    z-index: 1;
    box-shadow: 0 8px 24px #0005;
    cursor: grabbing;
    transition: none;
  }
}

.device-panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  overflow-y: auto;
}
.peer {
  border-radius: var(--radius-card);
  background: var(--surfaceContainer);
  & > button {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    width: 100%;
    min-height: 72px;
    padding: var(--space-sm) var(--space-lg);
    border-radius: inherit;
    outline-offset: -2px;
    text-align: start;
  }
  & > button[aria-expanded='false']:hover {
    background: var(--surfaceContainerHigh);
  }
  & .details {
    gap: var(--space-md);
    padding: var(--space-xs) var(--space-lg) var(--space-lg);
  }
}
.suggestions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  margin-bottom: var(--space-xs);
  & button {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    max-width: 240px;
    height: 36px;
    padding-inline: var(--space-md);
    border: 1px solid var(--outline);
    border-radius: var(--radius-chip);
    font: var(--font-action);
  }
  & [aria-pressed='true'] {
    border-color: transparent;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
}
form > .actions {
  margin-top: var(--space-lg);
}
