"""The kinds of question. Each module recognises, solves and checks one kind."""
