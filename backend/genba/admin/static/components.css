/* Cards, buttons, badges, notices and tables. */
.card {
  min-width: 0;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

/* A card whose table reaches its edges. */
.card.flush {
  position: relative;
  padding: 0;
  overflow-x: auto;
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 20px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 3px 0 var(--shadow);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  transition: transform 90ms;
}

.button:hover {
  filter: brightness(0.97);
}

.button:active {
  box-shadow: none;
  transform: translateY(3px);
}

.button.primary {
  padding: 0 20px;
  border-color: var(--accent);
  background: var(--accent);
  box-shadow: 0 3px 0 var(--accent-shadow);
  color: var(--on-accent);
}

.button.danger {
  color: var(--error);
}

.button.small {
  min-height: 32px;
  padding: 0 12px;
  border-radius: 8px;
  box-shadow: none;
  font-size: 13px;
}

.icon-button {
  display: inline-grid;
  place-items: center;
  width: 36px;
  height: 36px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--text-muted);
  vertical-align: middle;
}

.icon-button:hover:enabled {
  background: var(--surface-variant);
  color: var(--text);
}

.icon-button:disabled,
.button:disabled {
  cursor: default;
  opacity: 0.35;
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 16px;
  background: var(--surface-variant);
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.badge.brand {
  display: inline-block;
  background: var(--brand-tint);
  color: var(--brand-text);
  line-height: inherit;
}

:is(.badge, .notice).success {
  background: var(--success-tint);
  color: var(--success);
}

:is(.badge, .notice).warning {
  background: var(--accent-tint);
  color: var(--accent-text);
}

:is(.badge, .notice).error {
  background: var(--error-tint);
  color: var(--error);
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.notice > .icon {
  margin-top: 3px;
}

.notice ul {
  padding-left: 20px;
  font-weight: 400;
}

.notice a {
  color: inherit;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 16px;
  background: var(--brand-tint);
  color: var(--brand-text);
}

.icon-tile .icon {
  width: 24px;
  height: 24px;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 40px 20px;
  color: var(--text-muted);
  text-align: center;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 16px;
}

.statistics > * {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
}

.statistics strong {
  display: block;
  color: var(--text);
  font: 700 28px/1.4 var(--font-serif);
  font-variant-numeric: lining-nums;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 10px 12px;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 20px;
}

:is(th, td):last-child {
  padding-right: 20px;
}

thead th {
  color: var(--text-muted);
  font-size: 13px;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--border);
}

tbody tr:hover {
  background: color-mix(in srgb, var(--background) 50%, transparent);
}

tbody a {
  font-weight: 600;
  text-decoration: none;
}

tbody a:hover {
  text-decoration: underline;
}

td small {
  display: block;
  color: var(--text-muted);
  font-size: 13px;
}

.numeric {
  text-align: right;
  font-variant-numeric: tabular-nums;
}

.numeric + :not(.numeric) {
  padding-left: 32px;
}

.nowrap {
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  .button {
    transition: none;
  }
}
