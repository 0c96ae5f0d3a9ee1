export const describeTax = (name, includesTax) =>
  `${name}, ${includesTax ? 'with' : 'without'} tax`;

/** Writes the sign of a nonzero difference. Hermes on iOS has no `signDisplay`. */
export function formatSigned(value, formatValue) {
  const sign = ['−', '', '+'][Math.sign(Number(value)) + 1];
  return sign + formatValue(value.replace('-', ''));
}
