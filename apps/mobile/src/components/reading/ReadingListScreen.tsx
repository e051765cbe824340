export function ReadingListScreen() {
  return null;
}
