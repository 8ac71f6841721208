.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  justify-self: start;
  min-width: 48px;
  min-height: 48px;
  padding: 4px 16px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--surface);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  background: var(--sunken);
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}
.button.primary:hover {
  opacity: 0.9;
}
.button.danger {
  color: var(--bad);
}
.button.plain {
  justify-content: start;
  padding: 0;
  border: 0;
  background: none;
  font-size: 0.875rem;
}
.button.plain:hover {
  text-decoration: underline;
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.signed-out .button.primary {
  justify-self: stretch;
}

.field {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}
.field label,
legend {
  font-size: 0.875rem;
  font-weight: 600;
}
.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 16px;
}
.field-error {
  color: var(--bad);
  font-size: 0.875rem;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}

input,
select {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}
input::placeholder {
  color: var(--muted);
}
/* It names the searched fields, so it must fit a phone, also with large text. */
[type='search']::placeholder {
  font-size: min(0.875rem, 5.5vw);
}
input[readonly] {
  background: var(--sunken);
}
input::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 4px;
  background: var(--accentSoft);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}
[aria-invalid] {
  border: 2px solid var(--bad);
}
.input-row {
  display: flex;
  gap: 8px;
}
.input-row .button {
  flex: none;
}
@media (width < 16em) {
  .input-row {
    flex-wrap: wrap;
  }
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  overflow-wrap: anywhere;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  accent-color: var(--accent);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 4px;
  border-bottom: 1px solid var(--rule);
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 12px;
  color: var(--muted);
  font-size: 0.875rem;
  text-decoration: none;
}
.tabs a[aria-current] {
  box-shadow: inset 0 -2px var(--accent);
  color: var(--accent);
  font-weight: 600;
}

/* The account form shows only the link that the selected role uses. */
form:has([name='role'] :checked:not([value='customer'])) [data-field='customer'],
form:has([name='role'] :checked:not([value='agent'], [value='manager'])) [data-field='agent'] {
  display: none;
}
