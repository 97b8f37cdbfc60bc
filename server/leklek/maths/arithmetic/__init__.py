"""Worked methods for numbers. Each `explain_*` function yields the steps of one method."""
