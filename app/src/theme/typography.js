// Each weight is its own font family, because Android does not select font files by fontWeight.
// `undefined` overrides Paper's default weights, which would select another file on iOS.
export const fonts = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: undefined, letterSpacing: 0 },
  semiBold: { fontFamily: 'Inter-SemiBold', fontWeight: undefined, letterSpacing: 0 },
  extraBold: { fontFamily: 'Inter-ExtraBold', fontWeight: undefined, letterSpacing: -0.5 },
};

export const typography = {
  display: { ...fonts.extraBold, fontSize: 30, lineHeight: 36 },
  heading: { ...fonts.extraBold, fontSize: 22, lineHeight: 28 },
  title: { ...fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  time: { ...fonts.semiBold, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  control: { ...fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { ...fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    ...fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
