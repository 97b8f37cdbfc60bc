"""ONNX sessions for the PP-OCR files inside the rapidocr package. Nothing is downloaded."""

import os
from importlib.metadata import distribution

# onnxruntime reads this when it is imported, and otherwise sends telemetry to Microsoft.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

from onnxruntime import InferenceSession, SessionOptions

__all__ = ["THREAD_COUNT", "InferenceSession", "load_session"]

# A worker is sized for two cores.
THREAD_COUNT = 2


def load_session(file_name: str, thread_count: int, flush_denormals: bool = False) -> InferenceSession:
    """Load a model of the rapidocr package. A session may be run from several threads at once."""
    options = SessionOptions()
    options.intra_op_num_threads = thread_count
    # A spinning idle thread would take a core from the other session.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    options.add_session_config_entry("session.set_denormal_as_zero", "1" if flush_denormals else "0")
    # Input sizes vary, and a memory pattern would be planned and kept for each of them.
    options.enable_mem_pattern = False
    path = distribution("rapidocr").locate_file(f"rapidocr/models/{file_name}")
    return InferenceSession(str(path), options, providers=["CPUExecutionProvider"])
