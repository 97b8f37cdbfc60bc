"""Marking with a model: transcribe first, judge second. Imports no OCR, so the API process can use it."""
