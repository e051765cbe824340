/* The filters, rows and pager of a section's list. */
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.filters > :is(select, input) {
  width: auto;
  max-width: 220px;
}

.search-field {
  position: relative;
  flex: 1 1 200px;
}

.search-field .icon {
  position: absolute;
  top: 13px;
  left: 12px;
  color: var(--text-muted);
}

.search-field input {
  padding-left: 40px;
}

.item-table {
  min-width: 840px;
}

.item-table td:not(.nowrap, .numeric) {
  max-width: 480px;
}

.item-table tr {
  scroll-margin-top: 40vh;
}

.item-table tr:has(.group) {
  background: color-mix(in srgb, var(--background) 60%, transparent);
}

.item-table tr:target {
  background: var(--brand-tint);
}

.item-table td.member {
  padding-left: 44px;
}

.row-links {
  font-size: 13px;
  white-space: nowrap;
}

.row-links a + a {
  margin-left: 12px;
}

.reorder,
.reorder form {
  display: flex;
  align-items: center;
  justify-content: end;
}

.reorder input {
  width: 52px;
  min-height: 32px;
  margin-right: 4px;
  padding: 0;
  border-color: var(--border);
  border-radius: 8px;
  text-align: center;
  appearance: textfield;
}

.reorder input::-webkit-inner-spin-button {
  display: none;
}

.pager {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}

.pager > :first-child {
  margin-right: auto;
}

.menu {
  position: relative;
}

.menu > div {
  position: absolute;
  right: 0;
  z-index: 1;
  display: grid;
  min-width: 100%;
  margin-top: 8px;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 8px 24px var(--shadow);
}

.menu a {
  padding: 10px 12px;
  border-radius: 8px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.menu a:hover {
  background: var(--surface-variant);
}

summary::-webkit-details-marker {
  display: none;
}
