main {
  --danger: color-mix(in srgb, #ef4444 65%, var(--text));
}
form {
  display: grid;
  gap: 12px;
}
input,
textarea {
  display: block;
  width: 100%;
  margin-top: 2px;
  padding: 13px 14px;
  border: 1px solid #7c8aa3;
  border-radius: 14px;
  background: none;
  color: inherit;
  /* A phone zooms in on anything smaller. */
  font:
    16px/22px system-ui,
    sans-serif;
  resize: vertical;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 1px;
}
[aria-invalid] {
  border-color: var(--danger);
}
.error,
.problem {
  color: var(--danger);
  font-size: 13px;
  line-height: 19px;
}
.error,
.button {
  margin-top: 4px;
}
.problem {
  padding: 12px 14px;
  border-radius: 14px;
  background: #ef44441a;
}
svg {
  order: -1;
  width: 64px;
  fill: #15803d;
}
path {
  fill: none;
  stroke: #fff;
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
nav {
  display: flex;
  justify-content: center;
  margin: -8px 0 -16px;
}
nav a {
  padding: 11px 12px;
  color: var(--muted);
  font-size: 13px;
}
nav [aria-current] {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
