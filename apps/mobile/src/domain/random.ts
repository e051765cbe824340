/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** A Fisher-Yates shuffle. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    const item = shuffled[index] as Item;
    shuffled[index] = shuffled[otherIndex] as Item;
    shuffled[otherIndex] = item;
  }
  return shuffled;
}
