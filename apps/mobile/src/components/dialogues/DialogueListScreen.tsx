export function DialogueListScreen() {
  return null;
}
