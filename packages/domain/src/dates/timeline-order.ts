interface TimelineItem {
  id: string;
  date: string | null;
  /** In the canonical form of `toTimestamp`. */
  createdAt: string;
}

/** Orders by UTF-16 code unit, which unlike `localeCompare` is the same on every device. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Orders calendar dates ascending, with null last. */
export function compareDates(left: string | null, right: string | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareStrings(left, right);
}

/** Orders by `date` (undated last), then `createdAt`, then `id`, so that every device agrees. */
export function compareTimelineItems(left: TimelineItem, right: TimelineItem): number {
  return (
    compareDates(left.date, right.date) ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}
