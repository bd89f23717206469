import { type ReactNode, useEffect } from "react";
import { closeListenSession } from "./listenSession";
import { ListenSetup } from "./ListenSetup";
import { useListenSession } from "./listenStore";
import { SessionView } from "./SessionView";

export function ListenScreen(): ReactNode {
  const session = useListenSession((state) => state.session);
  useEffect(() => closeListenSession, []);

  return session ? <SessionView session={session} /> : <ListenSetup />;
}
