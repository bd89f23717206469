import { createDeviceSocketClass } from "./socketClass";

it("sends the token as a bearer header in the handshake", () => {
  globalThis.WebSocket = jest.fn();
  const DeviceSocket = createDeviceSocketClass("test-token");

  new DeviceSocket("wss://tolka.example.com/ws");

  expect(WebSocket).toHaveBeenCalledWith("wss://tolka.example.com/ws", undefined, {
    headers: { Authorization: "Bearer test-token" },
  });
});
