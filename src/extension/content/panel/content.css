/* The sentence page and the word page. */
h3 {
  margin: 14px 4px 7px;
  color: var(--secondaryText);
  font-size: 0.77em;
  font-weight: 600;
}

ul {
  list-style: none;
}

.card {
  padding: 12px 14px;
  border-radius: 18px;
  background: var(--card);
}

.caption,
.katakana {
  color: var(--secondaryText);
  font-size: 0.68em;
}

.ipa {
  color: var(--secondaryText);
  font-size: 0.77em;
}

.meaning {
  font-size: 0.83em;
  font-weight: 600;
}

.meaning small {
  color: var(--secondaryText);
  font-size: 0.8em;
  font-weight: 400;
}

.tag {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--accentBackground);
  color: var(--accent);
  font-weight: 600;
}

.note {
  margin: 0 4px 8px;
  color: var(--warningText);
  font-size: 0.77em;
}

.translation {
  --text-height: calc(var(--line-count) * 1.5em);
  display: grid;
}

.translation > * {
  grid-area: 1 / 1;
  min-width: 0;
}

.translation-result {
  position: relative;
}

.placeholder {
  visibility: hidden;
}

.translation-text {
  height: var(--text-height);
  overflow: hidden;
  line-height: 1.5;
  white-space: pre-line;
}

.translation-text.expanded {
  height: auto;
}

.show-all {
  position: absolute;
  top: calc(var(--text-height) - 1.5em - 10px);
  right: 0;
  padding: 10px 0 10px 3em;
  background: linear-gradient(90deg, transparent, var(--card) 2.6em) 0 50% / 100% 1.5em no-repeat;
  color: var(--accent);
  line-height: 1.5;
}

.attribution {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  justify-content: space-between;
  margin-top: 5px;
  font-size: 0.65em;
}

.attribution a {
  position: relative;
  color: var(--accent);
  text-decoration: none;
}

.attribution a:active {
  opacity: 0.6;
}

/* Extends the touch target downwards, clear of Show all. */
.attribution a::after {
  content: '';
  position: absolute;
  inset: 0 -8px -29px;
}

.word-page > .attribution {
  margin: 10px 4px 0;
}

.translation-status {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  gap: 7px 10px;
}

.translation-status > p {
  flex: 1 11em;
  color: var(--secondaryText);
  font-size: 0.83em;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

/* Takes the free space of a short last row. After a fuller one it wraps, and the chips grow. */
.chips::after {
  content: '';
  flex: 99 30%;
}

.chip,
.skeleton {
  flex: auto;
  border-radius: 14px;
  background: var(--card);
}

.chip {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  min-width: 56px;
  padding: 7px 9px 8px;
  border: 1px solid transparent;
}

.chip.estimated {
  border: 1px dashed var(--secondaryText);
  background: none;
}

.chip .katakana {
  order: -1;
}

.chip .meaning {
  max-width: 12.5em;
  margin: 3px 0 1px;
}

.word {
  font-size: 1.41em;
}

.skeleton {
  width: 25%;
  height: 6.8em;
  opacity: 0.6;
}

.inline-text {
  align-self: center;
  padding: 0 2px;
  color: var(--secondaryText);
}

.grammar-point + .grammar-point {
  margin-top: 6px;
}

h4,
.field {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 8px;
}

h4 {
  font-size: 0.85em;
  font-weight: 600;
}

.matched-words {
  display: block;
  margin: 6px 0 2px;
  font-size: 1.12em;
}

.matched-words b {
  color: var(--accent);
}

.explanation {
  color: var(--secondaryText);
  font-size: 0.83em;
  line-height: 1.5;
}

.headword {
  display: grid;
  margin-bottom: 8px;
  text-align: center;
}

.headword h2 {
  font-size: 2.7em;
  font-weight: 400;
}

.headword span {
  font-size: 0.83em;
}

.syllables {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 12px;
}

.syllables li {
  display: grid;
  justify-items: center;
  gap: 2px;
}

.contour {
  width: 48px;
  height: 28px;
  stroke-width: 3;
}

.rows {
  padding: 0 14px;
}

.rows > li + li {
  border-top: 1px solid var(--separator);
}

.sense {
  padding: 13px 0;
}

.sense-heading > * {
  margin-right: 8px;
}

.sense .meaning {
  font-size: 0.94em;
}

.sense .tag {
  display: inline-block;
  vertical-align: 1px;
  font-size: 0.71em;
}

.register {
  background: var(--background);
  color: var(--secondaryText);
}

.in-context {
  margin-bottom: 6px;
  color: var(--success);
  font-size: 0.71em;
  font-weight: 600;
}

.field {
  margin: 4px 0 -4px;
}

.field > :first-child {
  color: var(--secondaryText);
  font-size: 0.8em;
}

.related-word {
  font-size: 1.12em;
}

.classifier {
  min-width: 44px;
  min-height: 44px;
  margin: -8px 0;
  color: var(--accent);
}

.classifier .ipa {
  margin-left: 5px;
}

.part {
  display: grid;
  grid-template-columns: 2fr 2fr 3fr auto;
  align-items: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 6px 0;
}

.part-meaning {
  display: grid;
}

.part .meaning {
  font-weight: 400;
}

.part .icon {
  color: var(--secondaryText);
}
