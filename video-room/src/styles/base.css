/* The color variables are the app's dark theme tokens, which main.ts sets. */
@font-face {
  font-family: Inter;
  src: url('../../../src/assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../../src/assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Literata;
  font-weight: 600;
  src: url('../../../src/assets/fonts/Literata-SemiBold.ttf');
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

html {
  height: 100%;
  /* Makes rem follow Dynamic Type on iOS. Android's web view scales text by itself. */
  font: -apple-system-body;
}

body {
  height: 100%;
  background: var(--mediaBackground);
  color: var(--text);
  font:
    0.9375rem/1.4 Inter,
    sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

main {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow-y: auto;
}

h1,
h2,
.participant-name,
.avatar {
  font:
    600 1.125rem/1.35 Literata,
    serif;
}

ul {
  list-style: none;
}

svg {
  display: block;
  flex: none;
  width: 20px;
  height: 20px;
}

.secondary {
  color: var(--textSecondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

.ellipsis {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 16px;
}

.header-text {
  flex: 1;
  min-width: 0;
}

.hint {
  padding: 4px 16px;
  text-align: center;
}

.banner {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 10px;
  margin-bottom: 1px;
  padding: 0 16px;
  background: var(--warningContainer);
  color: var(--warning);
  font-size: 0.8125rem;
}

.banner svg {
  width: 16px;
  height: 16px;
}

.banner p {
  flex: 1 1 9em;
  padding: 8px 0;
  overflow-wrap: anywhere;
}

.banner button {
  margin-left: auto;
  font-weight: 600;
}

.status {
  align-items: center;
  gap: 16px;
  padding: 32px;
  text-align: center;
}

/* Unlike justify-content, auto margins keep overflowing content scrollable. */
.status::before,
.status::after {
  content: '';
  margin: auto;
}

.status-icon {
  flex: none;
  padding: 24px;
  border-radius: 50%;
  background: var(--accentContainer);
  color: var(--accent);
}

.status-icon svg {
  width: 32px;
  height: 32px;
}

.status-message {
  max-width: 320px;
  margin: 8px auto 0;
  color: var(--textSecondary);
}

.status-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}

.spinner {
  width: 36px;
  height: 36px;
  border: 3px solid var(--accentContainer);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: rotate 0.9s linear infinite;
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
