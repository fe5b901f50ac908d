import { z } from 'zod';

const USUAL_FORM = /^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/;

export const macSchema = z.string().regex(USUAL_FORM);

/** A MAC address in any common spelling as `aa:bb:cc:dd:ee:ff`; null if blank or not one. */
export function normaliseMac(text: string | null | undefined): string | null {
  const lower = text?.toLowerCase() ?? '';
  const mac = USUAL_FORM.test(lower)
    ? lower
    : lower.replace(/[\s:.-]/g, '').replace(/..(?!$)/g, '$&:');
  return USUAL_FORM.test(mac) && mac !== '00:00:00:00:00:00' ? mac : null;
}
