export const FILE_KINDS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  calendar: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};
export type FileKind = keyof typeof FILE_KINDS;
