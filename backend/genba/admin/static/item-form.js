// Scrolls to the form's first error, and asks before the editor leaves it with unsaved changes.
const form = document.getElementById('item-form');
let hasUnsavedChanges = form.hasAttribute('data-unsaved');

form.querySelector('.field-error')?.scrollIntoView({ block: 'center' });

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
