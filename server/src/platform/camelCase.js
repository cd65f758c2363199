/** first_used_date and FIRST_USED_DATE both become firstUsedDate. */
export const camelCase = name =>
  name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());
