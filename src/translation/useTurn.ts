import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { deleteClip } from "../audio/clipRecorder";
import { useWorkingNotice } from "../audio/useWorkingNotice";
import { translateTurn, type TurnRequest, type TurnResult } from "./api";

export type TurnState =
  | { status: "idle"; request?: undefined }
  | { status: "working"; request: TurnRequest }
  | { status: "failed"; request: TurnRequest; error: Error };

export type Turn = {
  state: TurnState;
  /** To retry, submit the failed state's `request` again. */
  submitTurn: (request: TurnRequest) => void;
  discardTurn: () => void;
};

/** Sends one turn at a time. A failed turn keeps its text or clip until it succeeds, is replaced or is discarded. */
export function useTurn(onResult: (result: TurnResult) => void): Turn {
  const mutation = useMutation({
    mutationFn: (request: TurnRequest) => translateTurn(request),
    onSuccess: (_, request) => request.clip && deleteClip(request.clip),
  });
  useWorkingNotice(mutation.isPending);

  const clip = mutation.variables?.clip;
  useEffect(() => {
    if (clip) return () => deleteClip(clip);
  }, [clip]);

  function getState(): TurnState {
    if (mutation.isPending) return { status: "working", request: mutation.variables };
    if (mutation.isError) return { status: "failed", request: mutation.variables, error: mutation.error };
    return { status: "idle" };
  }

  return {
    state: getState(),
    // Unlike the mutation's own callbacks, this one does not run after the screen has closed.
    submitTurn: (request) => mutation.mutate(request, { onSuccess: onResult }),
    discardTurn: mutation.reset,
  };
}
