export function ReminderOffer() {
  return null;
}
