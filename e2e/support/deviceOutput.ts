import type { Page } from "@playwright/test";

/** Collects what the browser stand-ins log: speech as `LANGUAGE: TEXT`, and screen reader announcements as `TEXT`. */
export function collectOutput(page: Page, channel: "speech" | "announcement"): string[] {
  const prefix = `[${channel}] `;
  const lines: string[] = [];
  page.on("console", (message) => {
    if (message.text().startsWith(prefix)) lines.push(message.text().slice(prefix.length));
  });
  return lines;
}
