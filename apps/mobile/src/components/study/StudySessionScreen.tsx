export function StudySessionScreen() {
  return null;
}
