/* The app and the drawer share the page's height. */
body {
  display: flex;
  flex-direction: column;
  color-scheme: light dark;
}
#root {
  min-height: 0;
}

.dev-tools {
  color-scheme: dark;
  background: #1e1b2e;
  color: #ede9fe;
  font:
    13px/1.35 system-ui,
    sans-serif;
}
.dev-tools :is(button, select) {
  padding: 6px 10px;
  border: 0;
  border-radius: 6px;
  background: #37324f;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.dev-tools :is(p, h2, pre) {
  margin: 6px 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.dev-tools h2 {
  font-size: 16px;
  font-weight: 600;
}
.dev-tools :is(a, small) {
  color: #c4b5fd;
}
.dev-tools small {
  display: block;
  font-size: 12px;
}

.dev-drawer footer {
  display: flex;
  align-items: center;
  gap: 2px;
  height: 30px;
  padding: 0 10px;
  white-space: nowrap;
}
.dev-drawer footer strong {
  margin-right: 4px;
  color: #c4b5fd;
  font-size: 11px;
}
.dev-drawer footer button {
  padding: 4px 8px;
}
.dev-drawer footer button[aria-expanded='false'] {
  background: none;
}
.dev-drawer footer label {
  display: flex;
  align-items: center;
  margin-left: auto;
  cursor: pointer;
}
.dev-drawer section {
  max-height: 35vh;
  padding: 10px;
  overflow-y: auto;
}
.dev-drawer article + article {
  padding-top: 8px;
  border-top: 1px solid #37324f;
}

.dev-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 6px;
}
.dev-grid select {
  width: 100%;
}

.dev-share-sheet {
  box-sizing: border-box;
  width: 640px;
  max-width: 100%;
  margin-bottom: 0;
  border: 0;
  border-radius: 16px 16px 0 0;
}
.dev-share-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}
.dev-share-sheet iframe {
  width: 100%;
  height: 55vh;
  border: 0;
}
.dev-share-sheet form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
}
