/* Form fields. */
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field > label,
legend {
  font-size: 13px;
  font-weight: 700;
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid color-mix(in srgb, var(--text-muted) 55%, var(--surface));
  border-radius: 12px;
  background: var(--surface);
}

textarea {
  resize: vertical;
}

textarea[rows='1'] {
  field-sizing: content;
}

select {
  padding-right: 36px;
  background: var(--surface) url('chevron.svg') no-repeat right 12px center;
  text-overflow: ellipsis;
  appearance: none;
}

::placeholder {
  color: var(--text-muted);
}

[aria-invalid='true'] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 20px;
  min-height: 20px;
  accent-color: var(--brand-text);
}

input[type='file'] {
  border-style: dashed;
  font-size: 13px;
}

::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--brand-tint);
  color: var(--brand-text);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  cursor: pointer;
}

.field-error {
  color: var(--error);
  font-size: 13px;
  font-weight: 600;
}

.required {
  margin-left: 8px;
  color: var(--accent-text);
  font-size: 11px;
}

input.english {
  padding-block: 0;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(160px, 100%), 1fr));
  gap: 16px;
}

.form-actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-block: -12px;
  padding: 12px 0 16px;
  background: var(--background);
}

/* Keeps a focused field clear of the sticky buttons. */
html:has(.form-actions) {
  scroll-padding-block: 20px 96px;
}

.card-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.guide {
  display: grid;
  gap: 8px;
  background: none;
}

.facts {
  overflow-wrap: anywhere;
}

.facts dt {
  color: var(--text-muted);
  font-size: 13px;
}

.link-list a,
.removal summary,
.dialogue-line summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  color: var(--brand-text);
  font-weight: 600;
  text-decoration: none;
}

.link-list a:hover {
  text-decoration: underline;
}

.removal {
  margin-bottom: -8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.removal summary {
  color: var(--error);
}

.removal form {
  display: grid;
  gap: 12px;
  padding-block: 4px 8px;
}

.recording > * + * {
  margin-top: 8px;
}

.recording audio {
  display: block;
  width: 100%;
  height: 40px;
}

.dialogue-line {
  display: grid;
  gap: 8px;
  padding-block: 12px;
}

.dialogue-line:target {
  border-color: var(--brand-text);
}

.dialogue-line details[open] {
  padding-bottom: 12px;
}

.dialogue-line-fields {
  display: grid;
  gap: 12px;
}

.dialogue-line-fields .field {
  display: grid;
  grid-template-columns: 152px minmax(0, 1fr);
  align-items: center;
}

.dialogue-line-fields .field-error {
  grid-column: 2;
}

.dialogue-line-fields .field:first-child input {
  max-width: 240px;
}

.article-preview {
  display: grid;
  gap: 16px;
  max-width: 430px;
  margin-inline: auto;
  padding: 24px 20px;
  border-radius: 20px;
  background: var(--background);
  overflow-wrap: anywhere;
}

.article-preview h3 {
  margin-bottom: -12px;
  font: 700 22px/1.3 var(--font-serif);
}

.differences {
  table-layout: fixed;
}

.differences :is(th, td) {
  vertical-align: top;
  white-space: pre-line;
}

.differences th:first-child {
  width: 20%;
}

@media (max-width: 600px) {
  .dialogue-line-fields .field {
    display: flex;
    align-items: stretch;
  }
}

:is(input, select, textarea):disabled {
  background-color: var(--background);
}
