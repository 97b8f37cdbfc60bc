"""Marks a photo of one of our own worksheets against its key."""
