#container #content :is(input:is([type='text'], [type='search'], [type='email'], [type='password']), select) {
  box-sizing: border-box;
  height: 40px;
  margin: 0;
  padding: 0 12px;
  border: 1px solid var(--border-color);
  border-radius: 12px;
  background-color: var(--surface);
  font-size: 0.875rem;
}

#container #content :is(.button, input[type='submit'], .object-tools a) {
  box-sizing: border-box;
  height: 40px;
  margin: 0;
  padding: 0 18px;
  border: 0;
  border-radius: 12px;
  background: var(--info-tint);
  box-shadow: none;
  color: var(--info);
  font: 600 0.875rem/40px var(--font-family-primary);
  letter-spacing: 0;
  text-transform: none;
  white-space: nowrap;
  cursor: pointer;
}

#container #content :is(.default, input.default[type='submit'], .object-tools a) {
  background: var(--fill);
  color: var(--primary-fg);
}

#container #content :is(.button, input[type='submit'], .object-tools a):is(:hover, :active) {
  filter: brightness(0.92);
}

input[type='checkbox'],
input[type='radio'] {
  accent-color: var(--fill);
}

#content :is(.object-tools, .row-actions) {
  margin: 0 0 16px;
  padding: 0;
}

@media (min-width: 1025px) {
  #content :is(.object-tools, .row-actions) {
    position: absolute;
    top: 32px;
    right: 32px;
  }
}

#content fieldset.module {
  box-sizing: border-box;
  min-width: 0;
  margin-bottom: 16px;
  padding: 8px 12px;
  overflow-x: auto;
  border: 1px solid var(--hairline-color);
  border-radius: 18px;
}

#content fieldset.module h2 {
  padding: 12px 16px 4px;
  border: 0;
  background: none;
  color: var(--body-fg);
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: 0;
  text-transform: none;
}

.form-row {
  padding: 6px 12px;
  font-size: 0.875rem;
}

.form-row .flex-container:not(:has(table, pre, .checkbox-row, [type='checkbox'])) {
  align-items: center;
}

.form-row:last-child {
  border: 0;
}

.aligned label,
.aligned legend {
  color: var(--body-medium-color);
  font-size: 0.875rem;
}

.aligned .readonly {
  min-width: 0;
  flex: 1;
}

.aligned .readonly .table-frame {
  margin-bottom: 8px;
  border: 1px solid var(--hairline-color);
  border-radius: 12px;
}

.readonly pre {
  margin: 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--field);
  color: var(--body-fg);
  white-space: pre-wrap;
}

#content div.help {
  font-size: 0.75rem;
}

#content .tabular .original {
  display: none;
}

#content .tabular td p {
  margin: 0;
  padding: 0;
}

#content .submit-row {
  padding: 0;
  border: 0;
  background: none;
}

#id_managed_seller_codes label {
  width: auto;
}

/* The user form shows the seller picker that belongs to the chosen role. */
form:has([name='role'][value='seller']:checked) .field-managed_seller_codes,
form:has([name='role'][value='manager']:checked) .field-seller_code {
  display: none;
}

.login {
  background: var(--page);
}

.login #container {
  box-sizing: border-box;
  width: min(26rem, 100% - 32px);
  margin: 12vh auto;
  overflow: hidden;
  border-radius: 18px;
}

.login #header {
  justify-content: flex-start;
  padding: 16px 24px;
}

.login #content {
  padding: 24px 24px 0;
}

.login .form-row label {
  font-weight: 600;
}

.login #container #content input:not([type='hidden']) {
  width: 100%;
  height: 48px;
}

.login #container #content input.default[type='submit'] {
  margin: 16px 0;
}

.hint {
  color: var(--body-quiet-color);
  font-size: 0.8125rem;
}
