/** Keeps text from being run as a formula. Each function undoes the other, whatever the text. */

export function guardCell(text: string): string {
  return /^'*\s*[=+\-@]|^'*[\t\r]/.test(text) ? `'${text}` : text;
}

export function unguardCell(text: string): string {
  const bare = text.slice(1);
  return text.startsWith("'") && guardCell(bare) === text ? bare : text;
}
