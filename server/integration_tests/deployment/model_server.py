from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx

from dev.processes import HOST, wait_until
from engine.tests.model_servers import build_completion, translate_to_uppercase


class ModelServer(ThreadingHTTPServer):
    """A chat server that translates to upper case. `fault` is None, "hang", "status_500" or "invalid_output"."""

    def __init__(self):
        super().__init__((HOST, 0), CompletionHandler)
        self.fault = None
        self.faulty_request_count = 0


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.faulty_request_count += self.server.fault is not None
        match self.server.fault:
            case "hang":
                wait_until(lambda: self.server.fault != "hang")
            case "status_500":
                self.write_response(httpx.Response(500, content=body))
            case "invalid_output":
                self.write_response(build_completion(body.decode()))
            case None:
                self.write_response(translate_to_uppercase(httpx.Request("POST", self.path, content=body)))

    def write_response(self, response):
        self.send_response_only(response.status_code)
        self.end_headers()
        self.wfile.write(response.content)
