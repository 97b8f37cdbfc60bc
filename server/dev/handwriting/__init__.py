"""Synthetic photographs of worksheets with handwritten answers."""
