import { expect } from 'vitest';

export const refusal = (code) => expect.objectContaining({ code });
