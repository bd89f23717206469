import { setStringAsync } from "expo-clipboard";
import { i18n } from "../i18n/i18n";
import { getServices } from "../services/services";
import { showErrorToast, showToast } from "./toast";

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(i18n.t("common.copied")), showErrorToast);
}

export function shareText(text: string): void {
  getServices().system.shareText(text).catch(showErrorToast);
}
