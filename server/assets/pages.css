/* The values are those in LOOK.md. */
@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Comfortaa-Bold.ttf') format('truetype');
}

:root {
  --primary: #40e0d0;
  --on-primary: #06302e;
  --accent: #007373;
  --background: #ffffff;
  --surface: #f8f9fa;
  --surface-tint: #e2f9f6;
  --text: #111827;
  --text-muted: #5b6470;
  --border: #dde2e6;
  --danger: #c41236;
  --track: #a9d9d3;
  --heading-font: Comfortaa, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #40e0d0;
    --background: #101214;
    --surface: #1a1f23;
    --surface-tint: #12302f;
    --text: #f9fafb;
    --text-muted: #c7cbd1;
    --border: #2b3137;
    --danger: #ff7a8a;
    --track: #35504f;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 62rem;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 16px 0;
}

main {
  flex: 1;
  padding-bottom: 32px;
}

article {
  max-width: 42rem;
}

footer {
  padding: 16px 0;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

nav a,
.brand {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
}

h1,
h2,
h3,
.brand,
.figure,
.button {
  font-family: var(--heading-font);
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  margin: 16px 0;
  font-size: clamp(1.75rem, 6vw, 2.5rem);
}

h2 {
  margin: 32px 0 16px;
  font-size: 1.5rem;
}

p,
ul,
dl {
  margin: 0 0 16px;
}

ul {
  padding-left: 24px;
}

li + li {
  margin-top: 8px;
}

dt,
label {
  display: block;
  font-weight: 700;
}

dd {
  margin: 0 0 16px;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  gap: 8px;
  color: var(--text);
  font-size: 1.5rem;
  text-decoration: none;
}

.brand img {
  border-radius: 50%;
  background: #ffffff;
}

.lead {
  font-size: 1.125rem;
}

.lead,
.muted {
  color: var(--text-muted);
}

.figure {
  font-size: 2.5rem;
}

.card {
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card.tinted {
  border-color: var(--surface-tint);
  background: var(--surface-tint);
}

.card h2,
.card h3 {
  margin: 0 0 8px;
  font-size: 1.125rem;
}

.card p {
  margin-bottom: 8px;
}

.card > :last-child {
  margin-bottom: 0;
}

.card-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
}

progress {
  display: block;
  width: 100%;
  height: 14px;
  margin-bottom: 16px;
  overflow: hidden;
  border: 0;
  border-radius: 999px;
  background: var(--track);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--track);
}

/* A browser drops a whole rule that has another browser's selector. */
progress::-webkit-progress-value {
  border-radius: 999px;
  background: var(--accent);
}

progress::-moz-progress-bar {
  border-radius: 999px;
  background: var(--accent);
}

.outline {
  display: block;
  width: 100%;
  max-width: 30rem;
  margin: 0 auto;
}

.outline path {
  fill: none;
  stroke: var(--accent);
  stroke-width: 3.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.outline circle {
  fill: var(--background);
  stroke: var(--text);
  stroke-width: 2;
}

.outline text {
  fill: var(--text-muted);
  font-size: 14px;
}

form {
  max-width: 30rem;
  margin-top: 24px;
}

input {
  width: 100%;
  min-height: 52px;
  margin: 4px 0;
  padding: 8px 16px;
  border: 1px solid var(--text-muted);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.error,
.banner {
  color: var(--danger);
}

.banner {
  padding: 16px;
  border: 1px solid;
  border-radius: 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-width: 30rem;
}

.button {
  display: inline-flex;
  flex: 1 1 14rem;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 2px solid transparent;
  border-radius: 999px;
  background: none;
  color: var(--accent);
  font-size: 1rem;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.65;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.secondary {
  border-color: var(--accent);
}

.button.danger {
  background: var(--danger);
  color: var(--background);
}

@media (min-width: 48rem) {
  .hero,
  .columns {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 16px;
  }

  .hero {
    align-items: center;
  }
}
