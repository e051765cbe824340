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

::placeholder {
  color: var(--text-muted);
}

[aria-invalid="true"] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}

input:is([type="checkbox"], [type="radio"]) {
  flex: none;
  width: 20px;
  min-height: 20px;
  accent-color: var(--brand-text);
}

input[type="file"] {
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
