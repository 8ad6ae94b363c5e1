// YAML or TOML. The first line must be a field, because `---` is also a horizontal rule.
const FRONT_MATTER_PATTERN = /^(---|\+\+\+)[ \t]*\n+[\w-]+ *[:=][^]*?\n\1[ \t]*(\n|$)/;

/** Removes what a pasted file adds to a recipe: a BOM, Windows line endings and front matter. */
export function cleanRecipeMarkdown(text: string): string {
  // trim() also removes a BOM.
  return text.replace(/\r\n?/g, '\n').trim().replace(FRONT_MATTER_PATTERN, '').trim();
}
