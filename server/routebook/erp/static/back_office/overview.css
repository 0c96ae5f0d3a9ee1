.card {
  display: block;
  margin-bottom: 16px;
  padding: 20px 24px;
  border: 1px solid var(--hairline-color);
  border-radius: 18px;
  background: var(--surface);
}

.card h2 {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  margin: 0 0 8px;
  padding: 0;
  font-size: 1rem;
}

.card h2 a {
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}

.card p {
  margin: 2px 0;
  color: var(--body-medium-color);
  overflow-wrap: anywhere;
}

.card .table-frame {
  margin: 0 -16px -8px;
}

.status-icon {
  display: grid;
  flex: none;
  width: 2.4em;
  height: 2.4em;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
  font-weight: 700;
  place-items: center;
}

.link-status {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: flex-start;
}

.link-status .status-icon {
  font-size: 1.25rem;
}

.link-status .status-text {
  flex: 1 1 200px;
}

.link-status h2 {
  margin: 0 0 4px;
  font-size: 1.25rem;
}

.link-status-danger {
  border-color: var(--tone);
}

.link-status form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  column-gap: 16px;
}

.figures a:any-link {
  color: var(--body-medium-color);
  text-decoration: none;
}

.figures a:hover {
  border-color: var(--info);
}

.figures strong {
  display: block;
  margin-bottom: 4px;
  color: var(--body-fg);
  font-size: clamp(1.125rem, 2vw, 1.625rem);
  font-variant-numeric: tabular-nums;
}

.notice:any-link {
  display: flex;
  gap: 16px;
  align-items: center;
  padding: 12px 0;
  color: var(--body-medium-color);
  text-decoration: none;
}

.notice + .notice {
  border-top: 1px solid var(--hairline-color);
}

.notice:last-child {
  padding-bottom: 0;
}

.notice strong {
  display: block;
  margin-bottom: 2px;
  color: var(--body-fg);
}

.notice-action {
  margin-left: auto;
  color: var(--info);
  font-weight: 600;
  white-space: nowrap;
}
