import { queryOptions } from "@tanstack/react-query";
import { createPersistedStore } from "../storage/createPersistedStore";
import { getProfile, useAccount } from "./account";
import { sendRequest } from "./client";
import { queryClient } from "./queryClient";
import type { Profile, Schemas } from "./types";

type ProfileChanges = Schemas["PatchedProfileRequest"];

/** Changes that apply on this device and that the server has not confirmed. */
export const useUnsentProfileChanges = createPersistedStore<ProfileChanges>("unsentProfileChanges", {});

let previousRequest: Promise<unknown> = Promise.resolve();

/** Delivers unsent changes, and picks up changes made on the account's other devices. */
export const PROFILE_QUERY_OPTIONS = queryOptions({
  queryKey: ["profile"],
  queryFn: async ({ signal }) => {
    const hasUnsentChanges = Object.keys(useUnsentProfileChanges.getState()).length > 0;
    return storeProfile(await (hasUnsentChanges ? sendChanges({}) : sendRequest<Profile>({ url: "/profile", signal })));
  },
});

export async function updateProfile(changes: ProfileChanges): Promise<Profile> {
  const profile = await sendChanges(changes);
  // A refresh that began before the change would bring the old values back.
  await queryClient.cancelQueries(PROFILE_QUERY_OPTIONS);
  return storeProfile(profile);
}

/** Applies `changes` at once, also offline. If the request fails, the next refresh of the profile sends them again. */
export function updateProfileInBackground(changes: ProfileChanges): void {
  useUnsentProfileChanges.setState(changes);
  storeProfile(getProfile());
  updateProfile({}).catch(() => {});
}

/** Waits for the previous request, because concurrent requests could reach the server in either order. */
function sendChanges(changes: ProfileChanges): Promise<Profile> {
  const request = previousRequest.then(() => patchProfile(changes));
  previousRequest = Promise.allSettled([request]);
  return request;
}

async function patchProfile(changes: ProfileChanges): Promise<Profile> {
  const unsentChanges = useUnsentProfileChanges.getState();
  const profile = await sendRequest<Profile>({
    method: "PATCH",
    url: "/profile",
    data: { ...unsentChanges, ...changes },
  });
  if (useUnsentProfileChanges.getState() === unsentChanges) useUnsentProfileChanges.resetState();
  return profile;
}

function storeProfile(serverProfile: Profile): Profile {
  const profile = { ...serverProfile, ...useUnsentProfileChanges.getState() };
  useAccount.setState({ profile });
  return profile;
}
