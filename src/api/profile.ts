import { queryOptions } from "@tanstack/react-query";
import { useAccount } from "./account";
import { sendRequest } from "./client";
import { queryClient } from "./queryClient";
import type { Profile, Schemas } from "./types";

/** Picks up changes made on the account's other devices. */
export const PROFILE_QUERY_OPTIONS = queryOptions({
  queryKey: ["profile"],
  queryFn: async ({ signal }) => storeProfile(await sendRequest<Profile>({ url: "/profile", signal })),
});

export async function updateProfile(changes: Schemas["PatchedProfileRequest"]): Promise<Profile> {
  const profile = await sendRequest<Profile>({ method: "PATCH", url: "/profile", data: changes });
  // A refresh that began before the change would bring the old values back.
  await queryClient.cancelQueries(PROFILE_QUERY_OPTIONS);
  return storeProfile(profile);
}

function storeProfile(profile: Profile): Profile {
  useAccount.setState({ profile });
  return profile;
}
