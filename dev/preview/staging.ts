/** What a browser test or the screenshot script may set before the page loads. */
interface Staging {
  standIn?: { replies?: string[]; delayMs?: number };
  hideBanner?: boolean;
}

declare global {
  interface Window {
    citelampStaging?: Staging;
  }
}

export const staging: Staging = window.citelampStaging ?? {};
