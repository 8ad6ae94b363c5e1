/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.match(/(?<!\S)\p{L}/gu) ?? [];
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
