// Asks before the editor leaves a form that has unsaved changes.
const form = document.getElementById('item-form');
let hasUnsavedChanges = form.hasAttribute('data-unsaved');

form.addEventListener('input', () => {
  hasUnsavedChanges = true;
});
form.addEventListener('submit', () => {
  hasUnsavedChanges = false;
});
window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) {
    event.preventDefault();
  }
});
