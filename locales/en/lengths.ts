export const lengths = {
  label: '{{label}} ({{units}})',
  widthCm: 'Width',
  heightCm: 'Height',
  depthCm: 'Depth',
  size: '{{widthCm, amount}} × {{heightCm, amount}} × {{depthCm, length}}',
  setting: 'Units',
  settingHint: 'For everyone in the workspace, on screens, PDFs and exports. Nothing is resized.',
  names: { cm: 'Centimetres', in: 'Inches' },
} as const;

/** On screen, these take the place of the server's texts, which speak of the rows' centimetres. */
export const lengthProblems = {
  dimension: 'Enter a length from {{leastLength}} to {{mostLength}} {{units}}',
  offset: 'Enter a distance in {{units}}',
} as const;
