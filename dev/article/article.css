:root {
  color-scheme: light dark;
  --page: #fff;
  --text: #1d2327;
  --muted: #5b666d;
  --surface: #eff3f2;
  --brand: #0b7a6b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c0e0f;
    --text: #e8ecee;
    --muted: #9ca8ae;
    --surface: #1d2425;
    --brand: #52cdb9;
  }
}

body {
  max-width: 680px;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--page);
  color: var(--text);
  font:
    18px/1.75 Thonburi,
    Sarabun,
    Loma,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  border-bottom: 2px solid var(--brand);
}

header strong {
  font-size: 20px;
}

header span,
li::marker {
  color: var(--brand);
}

nav a {
  display: inline-block;
  padding: 10px 0 10px 14px;
  color: var(--muted);
  font-size: 15px;
  text-decoration: none;
}

h1,
h2 {
  margin: 14px 0 4px;
  font-size: 25px;
  line-height: 1.5;
}

h2 {
  font-size: 21px;
}

p,
figure {
  margin: 0 0 14px;
}

svg {
  display: block;
  border-radius: 6px;
}

figcaption,
footer {
  padding-top: 4px;
  color: var(--muted);
  font-size: 14px;
}

section,
footer {
  margin-top: 28px;
  border-top: 1px solid var(--surface);
}

footer {
  padding: 16px 0 48px;
  font-family: system-ui, sans-serif;
}

.messages,
.ingredients {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.messages li {
  justify-self: start;
  max-width: 80%;
  padding: 6px 14px;
  border-radius: 18px 18px 18px 4px;
  background: var(--surface);
}

.messages .reply {
  justify-self: end;
  border-radius: 18px 18px 4px;
  background: var(--brand);
  color: var(--page);
}

.ingredients {
  grid-template-columns: 1fr 1fr;
  padding: 14px;
  border-radius: 6px;
  background: var(--surface);
  font-size: 16px;
}

ol {
  padding-left: 24px;
}
