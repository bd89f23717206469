import { fireEvent, screen } from "@testing-library/react-native";
import { buildProfile } from "../../test/factories";
import { fakeDevice } from "../../test/fakeDevice";
import {
  mockEndpoint,
  respondWithError,
  respondWithJson,
  respondWithNetworkError,
  respondWithNoContent,
} from "../../test/mockServer";
import { renderApp } from "../../test/renderApp";

async function submitEmail(email) {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send me a code" }));
}

async function enterCode(code) {
  mockEndpoint("post", "/auth/request-code", respondWithNoContent());
  await submitEmail("ana@example.com");
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), code);
}

it("explains an invalid email", async () => {
  mockEndpoint("post", "/auth/request-code", respondWithError("invalid_request"));

  await submitEmail("ana");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it("keeps the email when the server is unreachable", async () => {
  mockEndpoint("post", "/auth/request-code", respondWithNetworkError());

  await submitEmail("ana@example.com");

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
});

it("announces a refused code", async () => {
  mockEndpoint("post", "/auth/verify", respondWithError("invalid_code"));

  await enterCode("000000");

  expect(await screen.findByText("Code not valid")).toBeOnTheScreen();
  expect(fakeDevice.announcements).toEqual(["Code not valid"]);
});

it("leads a new account to profile setup", async () => {
  mockEndpoint("post", "/auth/verify", respondWithJson({ token: "token", profile: buildProfile({ displayName: "" }) }));

  await enterCode("123 456");

  expect(await screen.findByRole("heading", { name: "Make it yours" })).toBeOnTheScreen();
});

it("leads a returning account to Home", async () => {
  mockEndpoint("post", "/auth/verify", respondWithJson({ token: "token", profile: buildProfile() }));
  mockEndpoint("get", "/profile", respondWithJson(buildProfile()));

  await enterCode("123456");

  expect(await screen.findByRole("button", { name: "Conversation" })).toBeOnTheScreen();
});
