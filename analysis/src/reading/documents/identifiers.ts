function passesLuhn(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, index) => Number(digit) * (1 + (index % 2)));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Fifteen digits whose check digit holds, so that a misread number is never reported. */
export function findImei(text: string): string | null {
  const numbers = text.match(/(?<!\d)\d{2}(?:[ /-]?\d){13}(?!\d)/g) ?? [];
  return numbers.map(number => number.replace(/\D/g, '')).find(passesLuhn) ?? null;
}

const VIN_LENGTH = 17;
/** Torn between a digit and the letter that looks like it, OCR may write both. */
const DOUBLED_SIGN = /I(?=1)|(?<=1)I|[OQ](?=0)|(?<=0)[OQ]/g;

/** A VIN has no I, O or Q, so those are misread digits. European ones carry no check digit. */
export function findVin(text: string): string | null {
  const words = (text.match(/\b[A-Z\d]{17,20}\b/g) ?? []).map(word => (word.length > VIN_LENGTH ? word.replace(DOUBLED_SIGN, '') : word));
  const mended = words.map(word => word.replace(/[OQ]/g, '0').replaceAll('I', '1'));
  return mended.find(vin => vin.length === VIN_LENGTH && /^.?[A-Z].*\d{4}$/.test(vin)) ?? null;
}

export const findSerial = (text: string): string | null =>
  text.match(/\b[A-Z\d][A-Za-z\d-]{6,24}\b/g)?.find(word => /\d/.test(word)) ?? null;
