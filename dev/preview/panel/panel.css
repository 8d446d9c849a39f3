@import '../fonts.css';
body {
  margin: 0;
  background: #e1e6ea;
  color: #111827;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}
#root > iframe {
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid #101214;
  border-radius: 36px;
  background: #fff;
}
.panel {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 16px;
  min-width: 300px;
  max-width: 800px;
}
h1,
h2 {
  margin: 0;
  font: 16px Comfortaa-Bold;
}
h1 {
  grid-column: 1 / -1;
  margin-top: 8px;
  font-size: 24px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.scrolling {
  max-height: 260px;
  overflow: auto;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  white-space: nowrap;
}
button {
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: #40e0d0;
  color: #06302e;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
p {
  margin: 0;
  color: #5b6470;
}
[role='alert'] {
  color: #c41236;
}
pre {
  white-space: pre-wrap;
  font: inherit;
}
details iframe {
  width: 100%;
  height: 360px;
  border: 0;
}
