import json
from collections.abc import Mapping
from dataclasses import dataclass

import httpx
from pydantic import BaseModel, Field, ValidationError

from engine.errors import InvalidModelOutputError
from engine.model_server import Body, get_remaining_seconds, send_request

JsonSchema = Mapping[str, object]

MAX_OUTPUT_TOKENS = 4096
# The retry samples more freely, so that it does not reproduce the rejected output.
LLM_TEMPERATURES = (0.3, 0.7)


@dataclass(frozen=True)
class Prompt:
    """`instructions` is ours alone. All user text belongs in `data`."""

    instructions: str
    data: Mapping[str, object]
    output_schema: JsonSchema


class ChatMessage(BaseModel):
    content: str | None = None


class ChatChoice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


@dataclass(frozen=True)
class LanguageModel:
    """A model behind the OpenAI-compatible chat API."""

    client: httpx.Client
    name: str

    def generate_json(self, prompt: Prompt, output_type: type[Body], temperature: float, deadline: float) -> Body:
        request = self.client.build_request(
            "POST",
            "/v1/chat/completions",
            json={
                "model": self.name,
                "messages": [
                    {"role": "system", "content": prompt.instructions},
                    {"role": "user", "content": serialize_data(prompt.data)},
                ],
                "response_format": {
                    "type": "json_schema",
                    "json_schema": {"name": "output", "schema": prompt.output_schema},
                },
                "temperature": temperature,
                "max_tokens": MAX_OUTPUT_TOKENS,
                "reasoning_effort": "none",
            },
            timeout=get_remaining_seconds(deadline),
        )
        choice = send_request(self.client, request, ChatCompletion).choices[0]
        try:
            return output_type.model_validate_json(choice.message.content or "")
        except ValidationError:
            raise InvalidModelOutputError(
                f"output does not match its schema, finish_reason={choice.finish_reason}"
            ) from None


def serialize_data(data: Mapping[str, object]) -> str:
    # Escaping "<" stops user text such as "<|im_end|>" from being tokenized as a turn delimiter.
    return json.dumps(data, ensure_ascii=False).replace("<", r"\u003c")


def build_object_schema(properties: Mapping[str, JsonSchema]) -> JsonSchema:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def build_string_schema(max_length: int) -> JsonSchema:
    return {"type": "string", "maxLength": max_length}
