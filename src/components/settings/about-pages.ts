export const ABOUT_PAGES = [
  { page: 'disclaimer', icon: 'content-cut', tint: 'accent' },
  { page: 'terms', icon: 'file-document-outline', tint: 'info' },
  { page: 'privacy', icon: 'lock-outline', tint: 'success' },
  { page: 'licences', icon: 'heart-outline', tint: 'fun' },
] as const;
