export const WORDMARK_FONT = 'Nunito_800ExtraBold';

const face = (fontSize, lineHeight, fontWeight = '400') => ({
  fontFamily: 'System',
  fontSize,
  lineHeight,
  fontWeight,
});

export const type = {
  display: face(28, 34, '700'),
  title: face(20, 26, '700'),
  heading: face(18, 24, '700'),
  strong: face(16, 22, '600'),
  body: face(16, 22),
  label: face(14, 19, '600'),
  small: face(14, 19),
  tag: face(12, 16, '600'),
  caption: face(12, 16),
};
