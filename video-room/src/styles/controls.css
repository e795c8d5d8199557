button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  transition:
    opacity 150ms,
    transform 150ms,
    background-color 150ms;
}

button:enabled:active {
  opacity: 0.7;
  transform: scale(0.97);
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

button:focus-visible {
  outline: 2px solid var(--accent);
}

.button {
  flex: none;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surfaceRaised);
  font-weight: 600;
}

.join-button {
  align-self: center;
  width: min(100% - 32px, 420px);
  margin-bottom: 16px;
}

/* The transparent border extends the 38 px circle to a 44 px target. */
.icon-button {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  border: 3px solid transparent;
  border-radius: 50%;
  background: var(--surface) padding-box;
  box-shadow: inset 0 0 0 1px var(--border);
}

.controls {
  position: sticky;
  bottom: 0;
  display: flex;
  justify-content: center;
  gap: clamp(6px, 8vw - 20px, 12px);
  padding: 12px 8px 16px;
  background: var(--mediaBackground);
}

.control {
  display: flex;
  flex: 0 1 4.75rem;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 60px;
  padding: 8px 2px;
  border-radius: 16px;
  background: var(--surfaceRaised);
  font-size: min(0.6875rem, 13px);
}

.control svg {
  width: 22px;
  height: 22px;
}

.control[aria-pressed='false']:enabled:not(.hand-control) {
  background: var(--text);
  color: var(--background);
}

.hand-control[aria-pressed='true'] {
  background: var(--warning);
  color: var(--background);
}

.primary {
  border-color: transparent;
  background: var(--accentFill);
  color: var(--onFill);
}

.destructive {
  border-color: transparent;
  background: var(--errorFill);
  color: var(--onFill);
}
