import axios, { type AxiosRequestConfig, type AxiosResponse, HttpStatusCode, isCancel } from "axios";
import type { UploadFile } from "../services/fileStorage";
import { getServices } from "../services/services";
import { clearAccount, getToken } from "./account";
import { ApiError } from "./errors";
import { REQUEST_TIMEOUT_MS } from "./limits";
import type { Schemas } from "./types";

/** Sends an authenticated request and resolves to its body. Rejects with an `ApiError` unless `config.signal` aborts. */
export async function sendRequest<Body = void>(config: AxiosRequestConfig): Promise<Body> {
  const token = getToken();
  const response = await fetchResponse<Body>(config, token);

  if (token !== getToken()) throw new ApiError("not_authenticated", "the account changed during the request");
  if (response.status < HttpStatusCode.MultipleChoices && isApiResponse(response)) return response.data;
  if (!isErrorBody(response.data)) throw new ApiError("unexpected_response", `status=${response.status}`);

  if (response.data.code === "not_authenticated") await clearAccount();
  throw new ApiError(response.data.code, response.data.detail);
}

type Upload = {
  url: string;
  fields: Record<string, string | number | null | undefined>;
  files: Record<string, UploadFile>;
  signal?: AbortSignal;
};

/** Posts a multipart form. Null and undefined fields are omitted. */
export async function sendUpload<Body>({ url, fields, files, signal }: Upload): Promise<Body> {
  const form = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) form.append(fieldName, String(value));
  }
  for (const [fieldName, file] of Object.entries(files)) {
    await getServices().files.appendToForm(form, fieldName, file);
  }
  return sendRequest({ method: "POST", url, data: form, signal });
}

async function fetchResponse<Body>(config: AxiosRequestConfig, token: string | null): Promise<AxiosResponse<Body>> {
  const startedAt = Date.now();
  try {
    return await axios<Body>({
      ...config,
      baseURL: getServices().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    });
  } catch (error) {
    if (isCancel(error)) throw error;
    // Android reports an expired timeout as a plain network error, so the elapsed time tells them apart.
    const hasTimedOut = Date.now() - startedAt >= REQUEST_TIMEOUT_MS;
    throw new ApiError(hasTimedOut ? "timeout" : "offline", `no response for url=${config.url}`);
  }
}

/** The API answers with JSON, bytes or no content. A captive portal answers 200 with a page of text. */
function isApiResponse(response: AxiosResponse): boolean {
  if (response.status === HttpStatusCode.NoContent) return true;
  return typeof response.data === "object" && !String(response.headers["content-type"]).startsWith("text/");
}

function isErrorBody(body: unknown): body is Schemas["ApiError"] {
  return typeof body === "object" && body !== null && "code" in body && "detail" in body;
}
