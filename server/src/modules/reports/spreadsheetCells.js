// An explicit String type keeps `=1+1` and a 16-digit ID number as text.
export const buildTextCell = value => ({
  type: String,
  format: '@',
  value: value ?? '',
});

export const buildHeaderCell = value => ({
  ...buildTextCell(value),
  fontWeight: 'bold',
});

export const buildNumberCell = value => ({
  type: Number,
  format: '#,##0',
  value,
});
