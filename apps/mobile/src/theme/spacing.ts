export const spacing = { xs: 6, sm: 10, md: 14, gutter: 18, xl: 24 } as const;
