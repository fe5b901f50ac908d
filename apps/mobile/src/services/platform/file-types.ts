export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};
export type FileType = keyof typeof FILE_TYPES;
