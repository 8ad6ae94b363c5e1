// YAML or TOML. The first line must be a field, because `---` is also a horizontal rule.
const FRONT_MATTER_PATTERN = /^(---|\+\+\+)[ \t]*\n+[\w-]+ *[:=][^]*?\n\1[ \t]*(\n|$)/;
// The bullets and checkboxes of word processors and recipe sites. U+F0B7 is Word's bullet.
const PASTED_BULLET_PATTERN = /^[ \t]*(?:[•◦▪●▢\uF0B7]|[-*] \[[ x]\] )[ \t]*/gm;

/** Removes a BOM, Windows line endings and front matter, and turns pasted bullets into lists. */
export function cleanRecipeMarkdown(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/\u00A0/g, ' ') // Markdown ignores a list or heading marker before a no-break space.
    .trim() // This also removes a BOM.
    .replace(FRONT_MATTER_PATTERN, '')
    .replace(PASTED_BULLET_PATTERN, '- ')
    .trim();
}
