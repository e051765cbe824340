export function PaywallScreen() {
  return null;
}
