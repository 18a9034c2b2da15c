* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--surface);
  color: var(--onSurface);
  font: var(--font-body);
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
#root {
  display: flex;
  height: 100vh;
  min-width: 640px;
}
h1 {
  font: var(--font-headline);
}
h2 {
  font: var(--font-title);
}
strong {
  display: block;
  font: var(--font-rowTitle);
}
ul,
ol {
  list-style: none;
}
button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
  min-height: 40px;
}
.page {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding: var(--space-xl);
  overflow-y: auto;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}
.line {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}
.actions {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm);
}
.grow {
  flex: 1;
  min-width: 0;
}
.secondary {
  color: var(--onSurfaceVariant);
}
.error {
  color: var(--error);
}
.truncated {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.section-title {
  padding-inline: var(--space-xs);
  color: var(--primary);
  font: var(--font-action);
}
.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

.rail {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  width: 88px;
  padding: var(--space-xl) var(--space-xs);
  background: var(--surfaceContainer);
  & > .drawing {
    margin-bottom: var(--space-xl);
  }
  & button {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: var(--space-xs);
    width: 72px;
    border-radius: var(--radius-field);
    color: var(--onSurfaceVariant);
    font: var(--font-label);
  }
  & .indicator {
    display: grid;
    place-items: center;
    width: 56px;
    height: 32px;
    border-radius: var(--radius-full);
    transition: background var(--duration-feedback);
  }
  & button:hover .indicator {
    background: var(--surfaceContainerHigh);
  }
  & button[aria-current] {
    color: var(--onSurface);
    & .indicator {
      background: var(--primaryContainer);
      color: var(--onPrimaryContainer);
    }
  }
  & .pause {
    margin-top: auto;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    transition: none !important;
  }
}
