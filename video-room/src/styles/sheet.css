.sheet {
  width: calc(100% - 16px);
  max-width: 620px;
  max-height: 80%;
  margin: auto auto 8px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
  animation: slide-in 200ms ease-out;
}

.sheet::backdrop {
  background: var(--backdrop);
}

@keyframes slide-in {
  from {
    transform: translateY(100%);
  }
}

.sheet-header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 13px 4px 16px;
  background: var(--surface);
}

.sheet-header h2 {
  flex: 1;
  overflow-wrap: anywhere;
}

.sheet-body {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 4px 16px 16px;
}

.sheet-body > .secondary {
  margin-bottom: 8px;
  font-size: inherit;
}

.participant-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
}

.participant-row > svg {
  color: var(--textSecondary);
}

.participant-row > svg:last-child {
  margin: 0 9px;
}

.participant-row .icon-button {
  margin-right: -3px;
}

.participant-text {
  flex: 1;
  min-width: 0;
}

.participant-name {
  font-size: 1rem;
}

.toast {
  position: fixed;
  inset: auto 16px 96px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surfaceRaised);
}
