"""Maths as text: normalising, parsing and printing."""
