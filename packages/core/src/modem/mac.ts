import { z } from 'zod';

export const macSchema = z.string().regex(/^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/);

/** A MAC address in any common spelling as `aa:bb:cc:dd:ee:ff`; null if blank or not one. */
export function normaliseMac(text: string | null | undefined): string | null {
  const digits = text?.replace(/[\s:.-]/g, '').toLowerCase() ?? '';
  if (!/^[0-9a-f]{12}$/.test(digits) || /^0+$/.test(digits)) return null;
  return digits.replace(/..(?!$)/g, '$&:');
}
