import { z } from 'zod';

const USUAL_FORM = /^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/;

export const macSchema = z.string().regex(USUAL_FORM);

function respell(text: string): string | null {
  const digits = text.replace(/[\s:.-]/g, '');
  return /^[0-9a-f]{12}$/.test(digits) ? digits.replace(/..(?!$)/g, '$&:') : null;
}

/** A MAC address in any common spelling as `aa:bb:cc:dd:ee:ff`; null if blank or not one. */
export function normaliseMac(text: string | null | undefined): string | null {
  const lower = text?.toLowerCase() ?? '';
  const mac = USUAL_FORM.test(lower) ? lower : respell(lower);
  return mac === '00:00:00:00:00:00' ? null : mac;
}
