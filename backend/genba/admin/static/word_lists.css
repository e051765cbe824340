/* The word list import and its preview. */
input[type='file'].word-list-file {
  padding: 36px 24px;
  background: var(--background);
  font-size: 15px;
}

.word-list-file[aria-invalid='true'] {
  box-shadow: none;
}

.word-list-source {
  display: grid;
  gap: 12px;
}

.word-list-source .actions > * {
  flex: 1;
}

.preview-tabs {
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 12px;
}

.preview-tabs > a {
  padding: 12px 16px;
}

.preview-tabs > a:hover {
  border-color: var(--brand-text);
}

.preview-tabs > [aria-current] {
  border-color: var(--brand-text);
  background: var(--brand-tint);
  box-shadow: 0 0 0 1px var(--brand-text);
  color: var(--brand-text);
}

.preview-tabs .tab-errors strong {
  color: var(--error);
}

.preview-tabs .tab-warnings strong {
  color: var(--accent-text);
}

.preview-table table {
  min-width: 640px;
}

.preview-table td {
  vertical-align: baseline;
  overflow-wrap: anywhere;
}

.preview-table .row-number {
  width: 72px;
  color: var(--text-muted);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.preview-table :is(.headword, .unit-title) {
  width: 20%;
}

.preview-table .changed-column {
  padding-left: 12px;
  color: var(--text-muted);
}

.preview-table :is(del, ins) {
  padding: 2px 6px;
  border-radius: 6px;
  box-decoration-break: clone;
  text-decoration: none;
}

.preview-table del {
  background: var(--error-tint);
}

.preview-table ins {
  background: var(--success-tint);
}

.preview-confirmation {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 20px;
  box-shadow: 0 4px 24px var(--shadow);
}
