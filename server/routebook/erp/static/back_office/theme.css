/* The app's palette, and the admin's variables expressed in it. */
:root {
  color-scheme: light dark;

  --fill: light-dark(#2440b3, #3450cc);
  --info: light-dark(#2440b3, #a3b4ff);
  --info-tint: light-dark(#e8ecfb, #232c52);
  --success: light-dark(#047857, #5edba8);
  --success-tint: light-dark(#ddf5ea, #123529);
  --danger: light-dark(#b91c1c, #ff9c9c);
  --danger-tint: light-dark(#fde8e8, #431c20);
  --warning: light-dark(#a14a06, #fbc94f);
  --warning-tint: light-dark(#fef3c7, #3b2d0e);
  --page: light-dark(#f6f7f9, #0c0f16);
  --surface: light-dark(#fff, #171b25);
  --field: light-dark(#f1f2f5, #232835);

  --primary: var(--fill);
  --secondary: var(--fill);
  --body-fg: light-dark(#111827, #f3f4f6);
  --body-bg: var(--surface);
  --body-loud-color: var(--body-fg);
  --body-medium-color: light-dark(#4b5563, #bec4cf);
  --body-quiet-color: light-dark(#646b78, #9ca4b3);
  --header-bg: var(--surface);
  --header-color: var(--body-fg);
  --header-link-color: var(--info);
  --link-fg: var(--info);
  --link-hover-color: var(--info);
  --link-selected-fg: var(--info);
  --hairline-color: light-dark(#e5e7eb, #2b313f);
  --border-color: light-dark(#c9cdd6, #4a5263);
  --error-fg: var(--danger);
  --darkened-bg: var(--surface);
  --selected-bg: var(--surface);
  --selected-row: var(--info-tint);
  --button-bg: var(--info-tint);
  --button-fg: var(--info);
  --button-hover-bg: var(--info-tint);
  --default-button-bg: var(--fill);
  --default-button-hover-bg: var(--fill);
  --font-family-primary: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
}

:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--tint, var(--field));
  color: var(--tone, var(--body-medium-color));
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.25rem;
  white-space: nowrap;
}

.badge-info,
.link-status-info {
  --tone: var(--info);
  --tint: var(--info-tint);
}

.badge-success,
.link-status-success,
.messagelist .success {
  --tone: var(--success);
  --tint: var(--success-tint);
}

.badge-warning,
.notice,
.messagelist .warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}

.badge-danger,
.link-status-danger,
.messagelist .error,
.errornote {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}

.number {
  display: block;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
