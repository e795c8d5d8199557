@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scrollbar track and no focus ring on a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #2b313b;
  color: #fff;
  font: 14px/20px 'Inter-Regular';
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0b0c0e;
  border-radius: 52px;
  box-shadow: 0 24px 64px #0008;
}

.desktop aside {
  display: grid;
  width: 260px;
  gap: 8px;
}

.desktop h1 {
  margin: 0;
  font: 28px/36px 'Literata-SemiBold';
}

.desktop button {
  display: grid;
  padding: 10px 14px;
  border: 1px solid #4a5361;
  border-radius: 12px;
  background: #363d49;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.desktop small {
  color: #b8c2cf;
}
