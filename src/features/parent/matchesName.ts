function normalizeName(name: string): string {
  // iOS types a curly apostrophe where Android types a straight one.
  return name.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s/g, '');
}

/** Compares a typed name with `name`, ignoring letter case, spaces and character width. */
export function matchesName(typedText: string, name: string): boolean {
  return normalizeName(typedText) === normalizeName(name);
}
