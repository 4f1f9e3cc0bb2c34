const handlers = [];

// Escape stands in for Android's Back, which goes to whoever asked last.
window.addEventListener('keydown', (event) => event.key === 'Escape' && handlers.at(-1)?.());

export function onBackButton(handle) {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
