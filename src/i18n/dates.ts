import dayjs, { type ConfigType, type Dayjs, extend } from "dayjs";
import localizedFormat from "dayjs/plugin/localizedFormat";
import { getCalendars } from "expo-localization";
import { DATE_LOCALES } from "./dateLocales";
import { getInterfaceLanguage, i18n } from "./i18n";

extend(localizedFormat);

const DAYS_PER_WEEK = 7;

function localizeDate(date: ConfigType): Dayjs {
  return dayjs(date).locale(DATE_LOCALES[getInterfaceLanguage()]);
}

export function formatTime(date: ConfigType): string {
  return localizeDate(date).format(getCalendars()[0].uses24hourClock ? "H:mm" : "LT");
}

/** Formats as "Today", "Yesterday", a weekday within the last week, or a full date. */
export function formatDay(date: ConfigType): string {
  const ageInDays = dayjs().startOf("day").diff(dayjs(date).startOf("day"), "day");
  if (ageInDays <= 0) return i18n.t("dates.today");
  if (ageInDays === 1) return i18n.t("dates.yesterday");
  return localizeDate(date).format(ageInDays < DAYS_PER_WEEK ? "dddd" : "LL");
}

/** Formats as a stopwatch does: 0:07, 12:48 or 1:05:00. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
