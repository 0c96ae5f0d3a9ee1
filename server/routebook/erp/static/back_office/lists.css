#changelist {
  background: none;
}

#changelist .changelist-form-container {
  border: 1px solid var(--hairline-color);
  border-radius: 18px;
  background: var(--surface);
}

#changelist :is(.list-tools, .actions) {
  display: flex;
  box-sizing: border-box;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding: 12px 16px;
  border-bottom: 1px solid var(--hairline-color);
  background: none;
}

.list-tools form {
  flex: 0 1 280px;
}

.list-tools input {
  width: 100%;
}

.filter {
  position: relative;
}

.filter summary {
  padding: 9px 16px;
  border: 1px solid var(--border-color);
  border-radius: 20px;
  line-height: 20px;
  list-style: none;
  cursor: pointer;
}

.filter summary::after {
  display: inline-block;
  width: 5px;
  height: 5px;
  margin: 0 0 3px 6px;
  border: solid;
  border-width: 0 2px 2px 0;
  content: '';
  transform: rotate(45deg);
}

.filter summary.is-active,
.filter-menu a[aria-current] {
  border-color: transparent;
  background: var(--info-tint);
  color: var(--info);
  font-weight: 600;
}

.filter-menu {
  position: absolute;
  z-index: 2;
  min-width: 140px;
  max-height: 320px;
  margin-top: 4px;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--hairline-color);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(17 24 39 / 12%);
}

.filter-menu a {
  display: block;
  padding: 10px 12px;
  border-radius: 8px;
  white-space: nowrap;
}

#changelist .actions label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-width: 0;
}

#changelist .results {
  border-radius: 18px 18px 0 0;
}

#container #content table :is(th, td) {
  padding: 10px 12px;
  font-size: 0.875rem;
  line-height: 1.25rem;
  vertical-align: middle;
}

#container #content table :is(th, td):first-child {
  padding-left: 16px;
}

#container #content table thead th {
  border-top: 0;
  color: var(--body-quiet-color);
  font-size: 0.75rem;
  font-weight: 600;
  text-transform: none;
}

#container #content table thead th :is(.text, .text a, .text span, .sortoptions) {
  padding: 0;
}

#content th.sorted :is(a.sortremove, .sortpriority) {
  display: none;
}

#content table tbody th {
  font-weight: 600;
}

#content :is(.field-code, .field-route_id, .field-product_id, .field-invoice_no) {
  white-space: nowrap;
}

#content td:is(.field-last_error, .field-error, .field-message, .field-text) {
  min-width: 200px;
}

/* "No" is a plain fact here, not an error. */
img[alt='False'] {
  filter: grayscale(1);
  opacity: 0.5;
}

#changelist .paginator {
  padding: 12px 16px;
  border: 0;
  background: none;
}

.paginator a:any-link {
  border-radius: 6px;
}

.empty {
  margin: 0;
  padding: 56px 24px;
  color: var(--body-medium-color);
  text-align: center;
}

.table-frame {
  overflow-x: auto;
}

.table-frame table {
  width: 100%;
}

.table-frame tbody tr:last-child > * {
  border: 0;
}
