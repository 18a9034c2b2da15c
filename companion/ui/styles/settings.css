.settings {
  display: grid;
  gap: var(--space-xl);
  max-width: 824px;
}
.card-group {
  display: grid;
  gap: 2px;
  overflow: hidden;
  border-radius: var(--radius-card);
}
.setting {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-md) var(--space-lg);
  background: var(--surfaceContainer);
  &.text-setting .field {
    flex: 1;
  }
  &.shortcut {
    gap: var(--space-sm);
  }
}
kbd {
  padding: var(--space-xs) var(--space-sm);
  border: 1px solid var(--outlineVariant);
  border-radius: var(--radius-chip);
  background: var(--surface);
  font: var(--font-label);
}
input[type='range'] {
  width: 200px;
  height: 24px;
  accent-color: var(--primary);
}
.slider-value {
  width: 52px;
  font: var(--font-action);
  text-align: end;
}
input[role='switch'] {
  position: relative;
  flex: none;
  width: 52px;
  height: 32px;
  border: 2px solid var(--outline);
  border-radius: var(--radius-full);
  background: var(--surfaceContainerHigh);
  appearance: none;
  cursor: pointer;
  &::before {
    position: absolute;
    top: 2px;
    left: 2px;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: var(--outline);
    scale: 0.67;
    transition: all var(--duration-feedback);
    content: '';
  }
  &:checked {
    border-color: var(--primary);
    background: var(--primary);
  }
  &:checked::before {
    left: 22px;
    background: var(--onPrimary);
    scale: 1;
  }
}
