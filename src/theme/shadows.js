export const shadows = {
  raised: { boxShadow: '0 4px 16px rgba(20, 12, 0, 0.22)' },
  glow: { boxShadow: '0 4px 28px rgba(224, 186, 94, 0.3)' },
};
