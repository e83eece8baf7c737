/** Returns `text` as one line that Markdown renders literally. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>#|~&$]|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

export function formatAutolink(url: string): string {
  return `<${url.replace(/[\s<>\p{Cc}]/gu, encodeURIComponent)}>`;
}

/** Makes a paragraph of each line of `text`, since Markdown joins adjacent lines. */
export function formatBlockquote(label: string, text: string): string {
  const lines = text.split('\n').map(escapeMarkdown).filter(Boolean);
  return `> **${label}:** ${lines.join('\n>\n> ')}`;
}
