const DAY_MS = 86_400_000;

/** In the decimal units that the 20 MB limit uses. */
export function formatFileSize(bytes: number): string {
  if (bytes < 1000) {
    return `${bytes} B`;
  }
  const kilobytes = Math.round(bytes / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(bytes / 1_000_000).toFixed(1)} MB`;
}

const startOfDay = (date: Date) => new Date(date).setHours(0, 0, 0, 0);

export function formatDay(iso: string): string {
  const now = new Date();
  const date = new Date(iso);
  // Rounded, since a day on which the clocks change is not 24 hours long.
  const daysAgo = Math.round((startOfDay(now) - startOfDay(date)) / DAY_MS);
  return (
    ['Today', 'Yesterday'][daysAgo] ??
    date.toLocaleDateString(undefined, {
      month: 'short',
      day: 'numeric',
      year: date.getFullYear() === now.getFullYear() ? undefined : 'numeric',
    })
  );
}

export function formatMoment(iso: string): string {
  const time = new Date(iso).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatDay(iso)}, ${time}`;
}

/** A control's name from its visible texts, in their order, so that voice control can match them. */
export const spoken = (...parts: (string | false | null)[]) =>
  parts.filter(Boolean).join(', ');
