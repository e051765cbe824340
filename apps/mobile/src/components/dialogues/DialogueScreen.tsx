export function DialogueScreen() {
  return null;
}
