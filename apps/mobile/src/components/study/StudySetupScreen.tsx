export function StudySetupScreen() {
  return null;
}
