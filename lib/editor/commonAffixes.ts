/** Counts the equal leading items of `first` and `second`, up to `limit`. */
export function countCommonPrefix(
  first: ArrayLike<string>,
  second: ArrayLike<string>,
  limit: number,
): number {
  let count = 0;
  while (count < limit && first[count] === second[count]) count += 1;
  return count;
}

/** Counts the equal trailing items of `first` and `second`, up to `limit`. */
export function countCommonSuffix(
  first: ArrayLike<string>,
  second: ArrayLike<string>,
  limit: number,
): number {
  let count = 0;
  while (count < limit && first[first.length - 1 - count] === second[second.length - 1 - count]) {
    count += 1;
  }
  return count;
}
