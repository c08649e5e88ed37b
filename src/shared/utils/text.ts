/** Lower case without diacritics, for matching "lodz" to "Łódź". */
export function foldText(text: string): string {
  // NFD does not decompose "ł".
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ł', 'l');
}
