"""Random practice questions, one generator per topic."""
