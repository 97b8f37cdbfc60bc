export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** Groups a Hong Kong number as "+852 5123 4567", with no-break spaces; other contacts are unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(/^(\+852)(\d{4})(\d{4})$/, '$1\u00A0$2\u00A0$3');
}
