body {
  background: var(--page);
}

#header {
  flex-flow: row wrap;
  gap: 8px 16px;
  align-items: center;
  padding: 12px 24px;
  border-bottom: 1px solid var(--hairline-color);
}

#header a.brand:any-link {
  display: flex;
  gap: 10px;
  align-items: center;
  color: var(--body-fg);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

.brand span {
  color: var(--body-quiet-color);
  font-size: 0.875rem;
  font-weight: 400;
}

#header #user-tools {
  display: flex;
  gap: 20px;
  align-items: center;
  font-size: 0.875rem;
  font-weight: 400;
  letter-spacing: 0;
  text-transform: none;
}

#header #user-tools :is(a, button) {
  margin: 0;
  border: 0;
  font: inherit;
  letter-spacing: 0;
  text-transform: none;
}

.sidebar {
  flex: 0 0 196px;
  padding: 16px 12px;
  border-right: 1px solid var(--hairline-color);
  background: var(--surface);
}

.sidebar h2 {
  margin: 18px 12px 4px;
  color: var(--body-quiet-color);
  font-size: 0.75rem;
  font-weight: 600;
}

.sidebar a:any-link {
  display: block;
  padding: 6px 12px;
  border-radius: 8px;
  color: var(--body-fg);
  text-decoration: none;
  white-space: nowrap;
}

.sidebar a:hover {
  background: var(--field);
}

.sidebar a[aria-current] {
  background: var(--info-tint);
  color: var(--info);
  font-weight: 600;
}

.main > .content {
  flex: 1 1 0;
  min-width: 0;
  max-width: 1320px;
}

#content {
  position: relative;
  padding: 28px 32px;
}

#content h1 {
  margin: 0 0 16px;
  color: var(--body-fg);
  font-size: 1.625rem;
  font-weight: 700;
  overflow-wrap: anywhere;
}

.lead {
  margin: -10px 0 20px;
  color: var(--body-medium-color);
}

.back-link {
  display: inline-block;
  margin-bottom: 6px;
  font-weight: 600;
}

ul.messagelist {
  margin: 20px 32px -8px;
}

ul.messagelist li:is(.success, .warning, .error),
#content .errornote {
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
}

#footer {
  display: none;
}

@media (max-width: 767px) {
  #container > .main {
    flex-direction: column;
  }

  #header,
  #content {
    padding: 16px;
  }

  ul.messagelist {
    margin: 16px 16px 0;
  }

  .sidebar {
    display: flex;
    flex: none;
    padding: 4px 12px;
    overflow-x: auto;
    border-bottom: 1px solid var(--hairline-color);
  }

  .sidebar h2 {
    display: none;
  }

  .sidebar a:any-link {
    padding: 12px;
  }
}
