import { kept } from './kept';

const LINKS_KEPT = 5;
const links = kept<string[]>('invitations');

/** The invitations whose links this browser has opened, the latest first. They prove at the door who it is. */
export const invitationLinks = {
  read: async () => (await links.read()) ?? [],
  keep: (link: string) =>
    links.change((all = []) => [link, ...all.filter((other) => other !== link)].slice(0, LINKS_KEPT)),
  forget: (link: string) => links.change((all = []) => all.filter((other) => other !== link)),
};
