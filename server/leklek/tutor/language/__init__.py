"""Reads English, Chinese and Cantonese text."""
