:root {
  --primary: #2440b3;
  --danger: #b91c1c;
  --text: #111827;
  --text-secondary: #4b5563;
  --page: #f6f7f9;
  --field: #f1f2f5;
  --border: #e5e7eb;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  padding: 0 16px 32px;
  background: linear-gradient(var(--primary) 200px, var(--page) 200px) no-repeat var(--page);
  color: var(--text);
  font: 16px/1.5 Inter, system-ui, sans-serif;
}

header,
main {
  max-width: 420px;
  margin: 0 auto;
}

header {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 48px 0 32px;
  color: #fff;
  font-size: 26px;
  font-weight: 700;
}

main {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: #fff;
}

h1 {
  margin: 0 0 8px;
  font-size: 20px;
}

p {
  margin: 0;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

label {
  display: block;
  margin: 16px 0 4px;
  font-size: 14px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button {
  margin-top: 24px;
  border: 0;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.85;
}

.errorlist {
  margin: 4px 0 0;
  padding: 0;
  color: var(--danger);
  font-size: 14px;
  list-style: none;
}
