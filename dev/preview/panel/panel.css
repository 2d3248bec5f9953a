:root {
  --card: #1c1c1e;
  --raised: #2e2e31;
  --secondary: #aaaaaa;
  --accent: #81b0ff;
  background: #0e0e0f;
  color: #ffffff;
  color-scheme: dark;
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

* {
  box-sizing: border-box;
  margin: 0;
}

.preview {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  width: 402px;
  max-width: 100%;
  height: clamp(568px, 100vh - 32px, 856px);
  padding: 20px 0 12px;
  overflow: hidden;
  border: 6px solid #3a3a3d;
  border-radius: 40px;
  background: #1a1a1a;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.panel {
  flex: 0 1 700px;
  min-width: 0;
}
.panel,
.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
}

@media (width < 800px) {
  .preview {
    flex-wrap: wrap;
  }
  .phone {
    position: static;
  }
}

section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--card);
}
h1 {
  font-size: 22px;
  line-height: 30px;
}
h2 {
  font-size: 15px;
}
pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  font-size: 12px;
}
code {
  color: #ffffff;
  font-size: 12px;
}
table {
  width: 100%;
  border-collapse: collapse;
  white-space: nowrap;
}
th,
td {
  padding: 3px 12px 3px 0;
  font-weight: normal;
  text-align: left;
}
tbody tr {
  border-top: 1px solid var(--raised);
}
thead,
.secondary {
  color: var(--secondary);
}
.error {
  color: #ff7b72;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.expanding {
  flex: 1;
  min-width: 0;
}
.scrollable {
  overflow-x: auto;
}

button,
select {
  position: relative;
  border: 0;
  font: inherit;
  cursor: pointer;
}
select,
.action {
  height: 30px;
  padding: 0 10px;
  border-radius: 8px;
  background: var(--raised);
}
select {
  width: 140px;
}
.action,
.value {
  color: var(--accent);
}
.value {
  padding: 0;
  background: none;
  user-select: text;
}
button:hover {
  color: #ffffff;
}
button:disabled {
  color: #777777;
  cursor: default;
}
input {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
.sms-code {
  align-self: flex-start;
  font-size: 32px;
  font-weight: bold;
  line-height: 36px;
  letter-spacing: 4px;
}

.tooltip {
  position: absolute;
  bottom: 100%;
  left: 50%;
  padding: 2px 8px;
  border-radius: 6px;
  background: #ffffff;
  color: #1a1a1a;
  font:
    12px/16px system-ui,
    sans-serif;
  letter-spacing: 0;
  translate: -50%;
}
