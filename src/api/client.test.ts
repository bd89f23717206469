import { http, HttpResponse } from "msw";
import { buildProfile } from "../../test/factories";
import { API_URL, mockEndpoint, mockServer, respondWithError, respondWithNetworkError } from "../../test/mockServer";
import { getToken, saveAccount } from "./account";
import { sendRequest } from "./client";
import { REQUEST_TIMEOUT_MS } from "./limits";

beforeEach(() => saveAccount("first-token", buildProfile()));

it("sends the token as a bearer header", async () => {
  mockServer.use(
    http.get(`${API_URL}/profile`, ({ request }) =>
      HttpResponse.json({ header: request.headers.get("authorization") }),
    ),
  );

  await expect(sendRequest({ url: "/profile" })).resolves.toEqual({ header: "Bearer first-token" });
});

it("rejects with the server's error code", async () => {
  mockEndpoint("get", "/profile", respondWithError("rate_limited", 429));

  await expect(sendRequest({ url: "/profile" })).rejects.toMatchObject({ code: "rate_limited" });
});

it("reports an unreachable server as offline", async () => {
  mockEndpoint("get", "/profile", respondWithNetworkError());

  await expect(sendRequest({ url: "/profile" })).rejects.toMatchObject({ code: "offline" });
});

it("reports a failure after REQUEST_TIMEOUT_MS as a timeout", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  mockEndpoint("get", "/profile", () => {
    jest.setSystemTime(Date.now() + REQUEST_TIMEOUT_MS);
    return HttpResponse.error();
  });

  await expect(sendRequest({ url: "/profile" })).rejects.toMatchObject({ code: "timeout" });
});

it("rejects a captive portal's 200 page", async () => {
  mockEndpoint("get", "/profile", () => HttpResponse.html("<h1>Hotel Wi-Fi</h1>"));

  await expect(sendRequest({ url: "/profile" })).rejects.toMatchObject({ code: "unexpected_response" });
});

it("signs out on the server's own 401", async () => {
  mockEndpoint("get", "/profile", respondWithError("not_authenticated", 401));

  await expect(sendRequest({ url: "/profile" })).rejects.toThrow();

  expect(getToken()).toBeNull();
});

it("stays signed in on a proxy's 401", async () => {
  mockEndpoint("get", "/profile", () => HttpResponse.html("<h1>Log in to the proxy</h1>", { status: 401 }));

  await expect(sendRequest({ url: "/profile" })).rejects.toThrow();

  expect(getToken()).toBe("first-token");
});

it("drops a response that arrives after the account changed", async () => {
  mockEndpoint("get", "/profile", async () => {
    await saveAccount("second-token", buildProfile({ id: "user-minh" }));
    return HttpResponse.json(buildProfile());
  });

  await expect(sendRequest({ url: "/profile" })).rejects.toMatchObject({ code: "not_authenticated" });
});
