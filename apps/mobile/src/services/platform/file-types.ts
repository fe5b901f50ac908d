export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};
export type FileType = keyof typeof FILE_TYPES;
