"""Draws a worksheet as an A4 PDF. Lengths are millimetres, and y grows down from the top of the page."""
