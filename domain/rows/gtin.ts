const GTIN_LENGTH = 14;

export const GTIN_PATTERN = /^\d{8,14}$/;

/** The digit that completes `digits` to a valid code. */
export function checkDigitFor(digits: string): number {
  let sum = 0;
  for (let fromRight = 0; fromRight < digits.length; fromRight++) {
    sum += Number(digits[digits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

function passesCheckDigit(code: string): boolean {
  return checkDigitFor(code.slice(0, -1)) === Number(code.slice(-1));
}

/** The UPC-A that an 8-digit UPC-E abbreviates. */
function expandUpcE(code: string): string {
  const pattern = Number(code[6]);
  const check = code.slice(7);
  if (pattern <= 2) return `${code.slice(0, 3)}${pattern}0000${code.slice(3, 6)}${check}`;
  if (pattern <= 4) return `${code.slice(0, pattern + 1)}00000${code.slice(pattern + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${pattern}${check}`;
}

function isUpcE(code: string): boolean {
  return /^[01]\d{7}$/.test(code) && passesCheckDigit(expandUpcE(code));
}

export function isValidGtin(code: string): boolean {
  return GTIN_PATTERN.test(code) && (passesCheckDigit(code) || isUpcE(code));
}

/** Completes a code that was exported without its check digit, and perhaps padded with zeros. */
export function withCheckDigit(digits: string): string {
  const isShort = digits.length < 8;
  const body = isShort ? digits.padStart(7, '0') : digits.replace(/^0+/, '').padStart(11, '0');
  return body + checkDigitFor(isShort && body.startsWith('0') ? expandUpcE(body) : body);
}

/** Codes that differ only in leading zeros, and a UPC-E and its long form, name one product and share this key. */
export function gtinKey(code: string): string {
  const padded = code.padStart(GTIN_LENGTH, '0');
  const short = padded.replace(/^0{6}/, '');
  return isUpcE(short) ? expandUpcE(short).padStart(GTIN_LENGTH, '0') : padded;
}
