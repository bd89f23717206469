import { waitFor } from "@testing-library/react-native";
import { delay, HttpResponse } from "msw";
import { buildProfile } from "../../test/factories";
import { mockEndpoint, respondWithJson, respondWithNetworkError } from "../../test/mockServer";
import { getProfile, saveAccount } from "./account";
import { PROFILE_QUERY_OPTIONS, updateProfile, updateProfileInBackground } from "./profile";
import { queryClient } from "./queryClient";

beforeEach(async () => {
  await saveAccount("test-token", buildProfile({ audioMode: true }));
  const failedRequests = mockEndpoint("patch", "/profile", respondWithNetworkError());
  updateProfileInBackground({ audioMode: false });
  await waitFor(() => expect(failedRequests).toHaveLength(1));
});

it("keeps a background change that the server did not receive", () => {
  expect(getProfile().audioMode).toBe(false);
});

it("sends an unsent change with the next refresh", async () => {
  const requests = mockEndpoint("patch", "/profile", respondWithJson(buildProfile()));

  await queryClient.fetchQuery(PROFILE_QUERY_OPTIONS);

  expect(requests).toEqual([{ audioMode: false }]);
});

it("lets a later change replace an unsent one", async () => {
  mockEndpoint("patch", "/profile", (changes) => respondWithJson(buildProfile(changes))(changes));

  await updateProfile({ audioMode: true });

  expect(getProfile().audioMode).toBe(true);
});

it("delivers quick changes in order, even when the first request is slow", async () => {
  const storedRates = [];
  mockEndpoint("patch", "/profile", async (changes) => {
    if (changes.speechRate === 1.25) await delay(100);
    storedRates.push(changes.speechRate);
    return HttpResponse.json(buildProfile(changes));
  });

  await Promise.all([updateProfile({ speechRate: 1.25 }), updateProfile({ speechRate: 1.5 })]);

  expect(storedRates).toEqual([1.25, 1.5]);
});
