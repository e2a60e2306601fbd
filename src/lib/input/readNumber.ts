const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,](\d*))?$/;

export interface NumberReading {
  value: number;
  /** How the text's first separator was taken. */
  as: 'decimal' | 'group';
}

/** Every way to read a number: none, one, or two for a form like `1,250`. */
export function readNumber(text: string): NumberReading[] {
  const readings: NumberReading[] = [];
  if (PLAIN.test(text)) {
    readings.push({value: Number(text.replace(',', '.')), as: 'decimal'});
  }
  const grouped = GROUPED.exec(text);
  if (grouped) {
    readings.push({
      value: Number(text.split(grouped[1]).join('').replace(',', '.')),
      as: 'group',
    });
  }
  return readings;
}

/** Lower case, with plain digits, spaces, quotes and minus signs. */
export function plainText(text: string): string {
  return text
    .replace(/[″”]/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/º/g, '°')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/[\s٬]+/g, ' ')
    .trim()
    .toLowerCase();
}
