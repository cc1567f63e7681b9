// The look of the app: every colour, size and text style comes from here. LOOK.md explains it.

export const COLORS = {
  brand: '#DC2626',
  brandPressed: '#B91C1C',
  brandTint: '#FEE2E2',
  brandWash: '#FEF2F2',
  accent: '#1E40AF',
  // What is chosen or switched on. Never the brand's red, which would read as an error.
  chosen: '#1E40AF',
  chosenWash: '#EFF6FF',
  star: '#F59E0B',
  success: '#047857',
  successPressed: '#065F46',
  warning: '#B45309',
  danger: '#B91C1C',
  page: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  fieldBorder: '#929599',
  pale: '#D1D5DB',
  slate: '#374151',
  night: '#111827',
  nightGlow: '#7F1D1D',
  text: '#111827',
  textSecondary: '#6B7280',
  textOnMuted: '#4B5563',
  textOnBrand: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.55)',
  clear: 'transparent',
};

/** Dark text on a tint, for pills. */
export const TONES = {
  green: { color: '#155724', backgroundColor: '#D4EDDA' },
  amber: { color: '#856404', backgroundColor: '#FFF3CD' },
  red: { color: '#721C24', backgroundColor: '#F8D7DA' },
  blue: { color: '#0C5460', backgroundColor: '#D1ECF1' },
  grey: { color: '#333333', backgroundColor: '#E4E7ED' },
};

export const BANNER_TONES = {
  warning: { color: '#92400E', backgroundColor: '#FFFBEB' },
  error: { color: COLORS.danger, backgroundColor: COLORS.brandWash },
  info: { color: COLORS.accent, backgroundColor: '#EFF6FF' },
  success: { color: COLORS.success, backgroundColor: '#ECFDF5' },
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { control: 8, card: 12, tile: 16, sheet: 20, round: 999 };

export const SHADOWS = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  raised: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)' },
};

export const TEXT = {
  display: { fontSize: 32, fontWeight: '700', color: COLORS.text },
  headline: { fontSize: 24, fontWeight: '700', color: COLORS.text },
  heading: { fontSize: 20, fontWeight: '700', color: COLORS.text },
  title: { fontSize: 18, fontWeight: '700', color: COLORS.text },
  body: { fontSize: 16, lineHeight: 22, color: COLORS.text },
  value: { fontSize: 16, fontWeight: '500', color: COLORS.text },
  button: { fontSize: 16, fontWeight: '600', color: COLORS.text },
  label: { fontSize: 14, fontWeight: '600', color: COLORS.slate },
  secondary: { fontSize: 14, lineHeight: 20, color: COLORS.textSecondary },
  caption: { fontSize: 12, lineHeight: 16, color: COLORS.textSecondary },
  pill: { fontSize: 12, fontWeight: '600' },
};

export const LAYOUT = {
  touchTarget: 44,
  fieldHeight: 50,
  wideFrom: 768,
  railUpTo: 900,
  sidebarWidth: 240,
  railWidth: 70,
  twoColumnsFrom: 820,
  formWidth: 720,
  pageWidth: 1200,
};

/** Marks a pressed or disabled control that has no colour of its own for that state. */
export const STATES = {
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
  // A guarded control still takes the tap that it ignores, or it would fall on what lies beneath.
  guarded: { pointerEvents: 'auto' },
};

/** How much a double tap enlarges a photo. */
export const PHOTO_ZOOM = 2.5;
