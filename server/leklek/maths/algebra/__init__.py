"""Questions that need SymPy. Other packages import this one lazily, as SymPy is slow to load."""
