"""Checks a reply clause by clause before the child sees it: pure functions, no I/O."""
