/** A half sun over a keel. */
export const LOGO = {
  size: 64,
  radius: 15,
  ground: '#0667CE',
  parts: [
    {d: 'M20 30a12 12 0 0 1 24 0z', fill: '#FFD166'},
    {
      d: 'M10 34h44c-3 7-10 10-18 11l-4 11-4-11c-8-1-15-4-18-11z',
      fill: '#FFFFFF',
    },
  ],
} as const;
