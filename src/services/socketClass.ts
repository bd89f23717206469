export type SocketClass = new (url: string) => Pick<WebSocket, "readyState" | "send" | "close"> & EventTarget;

/** React Native's WebSocket takes headers as a third argument. The DOM types lack it. */
type NativeSocketClass = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createDeviceSocketClass(token: string): SocketClass {
  const NativeSocket: NativeSocketClass = WebSocket;

  return class extends NativeSocket {
    constructor(url: string) {
      super(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
    }
  };
}
