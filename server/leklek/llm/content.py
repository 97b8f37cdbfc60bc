"""The parts of a request: a prompt from a file, and images and data for the user message."""

import base64
import io
import json
from collections.abc import Mapping
from functools import cache
from importlib.resources import files

from openai.types.chat import ChatCompletionContentPartImageParam, ChatCompletionContentPartTextParam
from PIL import Image

# Keeps pencil legible on an A4 page. Vision models charge tokens by area.
MAX_IMAGE_EDGE_PX = 1600
JPEG_QUALITY = 85


@cache
def load_prompt(package: str, name: str) -> str:
    """Return the text of `prompts/<name>.md` in `package`."""
    return files(package).joinpath(f"prompts/{name}.md").read_text(encoding="utf-8")


def create_image_part(image: Image.Image) -> ChatCompletionContentPartImageParam:
    """Embed `image` as a data URL, which is the only kind that every server accepts."""
    resized_image = image.convert("RGB")
    resized_image.thumbnail((MAX_IMAGE_EDGE_PX, MAX_IMAGE_EDGE_PX))
    buffer = io.BytesIO()
    resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    url = f"data:image/jpeg;base64,{base64.b64encode(buffer.getvalue()).decode()}"
    return {"type": "image_url", "image_url": {"url": url}}


def create_data_part(data: Mapping[str, object]) -> ChatCompletionContentPartTextParam:
    """Encode `data` as JSON, so that users' text is quoted and cannot pass for part of the prompt."""
    return {"type": "text", "text": json.dumps(data, ensure_ascii=False)}
