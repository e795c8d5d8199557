:root {
  color-scheme: dark light;
  --background: #000000;
  --surface: #16181c;
  --surface-raised: #22262b;
  --border: #2f3336;
  --text: #ffffff;
  --text-secondary: #8b98a5;
  --accent: #1da1f2;
  --accent-fill: #0b72c4;
  --error: #ff6570;
  --error-fill: #d92d3a;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #e4e9f0;
    --surface: #f6f8fb;
    --surface-raised: #ffffff;
    --border: #d1d9e4;
    --text: #0f172a;
    --text-secondary: #526075;
    --accent: #0963ac;
    --error: #c2143c;
  }
}

body {
  max-width: 620px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font: 16px/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
.code {
  font: 600 26px/1.25 Literata, Georgia, serif;
}

main {
  margin-top: 16px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.eyebrow {
  margin-bottom: -12px;
  color: var(--accent);
  font-size: 14px;
  font-weight: 600;
}

.secondary {
  color: var(--text-secondary);
  font-size: 14px;
}

.button,
.code {
  display: block;
  padding: 12px;
  border-radius: 12px;
  text-align: center;
}

.button {
  margin: 24px 0;
  background: var(--accent-fill);
  color: #ffffff;
  font-weight: 600;
  text-decoration: none;
}

.code {
  background: var(--surface-raised);
  letter-spacing: 2px;
  user-select: all;
}

header,
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 20px;
}

footer {
  justify-content: center;
  margin-top: 8px;
}

a {
  color: var(--accent);
}

header a,
footer a {
  font: 600 14px/44px Inter, system-ui, sans-serif;
  text-decoration: none;
}

h2 {
  margin: 28px 0 -8px;
  font: 600 18px/1.3 Literata, Georgia, serif;
}

ul {
  padding-left: 20px;
}

li {
  margin: 8px 0;
}

label {
  display: grid;
  gap: 6px;
  margin-top: 16px;
}

input {
  min-width: 0;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
}

.checkbox {
  grid-template-columns: 20px 1fr;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-top: 8px;
}

.checkbox input {
  height: 20px;
  margin: 0;
  accent-color: var(--accent-fill);
}

.destructive {
  width: 100%;
  border: 0;
  background: var(--error-fill);
  font-family: inherit;
  font-size: inherit;
  line-height: inherit;
}

.error {
  color: var(--error);
  font-weight: 600;
}
