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

export const withOrca = (content: Content) =>
  edited(content, ({ species }) => {
    const commonName = { en: 'Killer whale', 'zh-Hant': '虎鯨', 'zh-Hans': '虎鲸' };
    species.push({ ...species.at(-1), id: 'orcinus-orca', commonName });
  });

export const OPERATOR = {
  name: { en: 'Sample operator', 'zh-Hant': '示例營運者', 'zh-Hans': '示例运营方' },
  email: 'team@example.org',
  phone: '55500100',
};
