import axios from "axios";
import { getServices } from "../src/services/services";
import { showToast } from "../src/ui/toast";

export async function fetchIsFakeEngine(): Promise<boolean> {
  const response = await axios<{ isFakeEngine: boolean }>(`${getServices().apiUrl}/dev/status`);
  return response.data.isFakeEngine;
}

export async function showFakeEngineNotice(): Promise<void> {
  if (await fetchIsFakeEngine()) showToast("No model server is set, so translations are placeholders in [brackets].");
}
