import type { Content } from '@tidecall/core/content/schemas';

/** A copy of `content` after `edit` has changed it in place. */
export function edited(content: Content, edit: (copy: Content) => unknown): Content {
  const { species, tips, contacts, operator, retiredSpecies } = content;
  const copy = JSON.parse(JSON.stringify({ species, tips, contacts, operator, retiredSpecies }));
  edit(copy);
  return copy;
}

export const withHotline = (content: Content, phone: string) =>
  edited(content, ({ contacts }) => (contacts[0].phone = phone));
