import json

import httpx


class ScriptedServer:
    """Answers requests with its responses in order, and repeats the last one."""

    def __init__(self, *responses):
        self.requests = []
        self.client = httpx.Client(base_url="http://models.test", transport=httpx.MockTransport(self.handle_request))
        self.set_responses(*responses)

    def set_responses(self, *responses):
        """Each is an httpx.Response, a function from a request to one, or an exception to raise."""
        self.responses = responses

    def handle_request(self, request):
        response = self.responses[min(len(self.requests), len(self.responses) - 1)]
        self.requests.append(request)
        if isinstance(response, Exception):
            raise response
        return response(request) if callable(response) else response


def get_instructions(request):
    return json.loads(request.content)["messages"][0]["content"]


def get_prompt_data(request):
    return json.loads(json.loads(request.content)["messages"][1]["content"])


def build_completion(content, finish_reason="stop"):
    return httpx.Response(200, json={"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]})


def build_translation_response(translation, idiom_note=None):
    return build_completion(json.dumps({"1": {"idiom_note": idiom_note, "translation": translation}}))


def build_transcript_response(text):
    return httpx.Response(200, json={"text": text})


def translate_to_uppercase(request):
    texts = get_prompt_data(request)["texts"]
    outputs = {key: {"idiom_note": None, "translation": text.upper()} for key, text in texts.items()}
    return build_completion(json.dumps(outputs))
