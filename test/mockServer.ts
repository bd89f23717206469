import { http, HttpResponse, type JsonBodyType } from "msw";
import { setupServer } from "msw/native";
import type { Schemas } from "../src/api/types";

export const API_URL = "http://127.0.0.1:8000";

/** Every signed-in screen loads the rooms and the saved sessions, so both are empty unless a test mocks them. */
export const mockServer = setupServer(
  http.get(`${API_URL}/rooms`, () => HttpResponse.json([])),
  http.get(`${API_URL}/sessions`, () => HttpResponse.json({ results: [], nextCursor: null })),
);

// axios recognises React Native's FormData by this method, and only then lets the platform set the boundary.
Object.assign(FormData.prototype, { getParts: () => [] });

type Method = "get" | "post" | "put" | "patch" | "delete";
export type RequestFields = Record<string, unknown>;
type Responder = (fields: RequestFields) => Response | Promise<Response>;

/** Answers `path` with `respond`. Returns the live list of the requests' query, JSON and form fields. */
export function mockEndpoint(method: Method, path: string, respond: Responder): RequestFields[] {
  const requests: RequestFields[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const fields = { ...Object.fromEntries(new URL(request.url).searchParams), ...(await readBodyFields(request)) };
      requests.push(fields);
      return respond(fields);
    }),
  );
  return requests;
}

async function readBodyFields(request: Request): Promise<RequestFields> {
  const contentType = request.headers.get("content-type") ?? "";
  if (contentType.includes("json")) return request.json();
  const form: unknown = contentType.includes("multipart") ? await request.formData() : null;
  return form instanceof FormData ? Object.fromEntries(form) : {};
}

export function respondWithJson(body: JsonBodyType): Responder {
  return () => HttpResponse.json(body);
}

export function respondWithError(code: Schemas["ErrorCode"], status = 400): Responder {
  return () => HttpResponse.json({ code, detail: "mocked error" }, { status });
}

export function respondWithNoContent(): Responder {
  return () => new HttpResponse(null, { status: 204 });
}

export function respondWithNetworkError(): Responder {
  return () => HttpResponse.error();
}
